import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { readFile } from 'node:fs/promises';
import { after } from 'node:test';
import { toFirestorePath, WORKSPACE_PATH } from '../../backend/domain/paths.js';
import { ROLES } from '../../backend/domain/roles.js';
import { PORTS, PROJECT_ID } from '../../dev/project.js';
import { HOST } from '../../dev/settings.js';

export const WORKSPACE_ID = 'alpha';

setLogLevel('silent');

/** Resolves to whether the rules allow `request`, which is a promise from the Firestore SDK. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

export function getReference(db, path) {
  return doc(db, toFirestorePath(WORKSPACE_ID, path));
}

/**
 * Loads the rules into an empty project. `members` maps each role to the client of a member whose id is the
 * role's name. `outsiders` are the clients that must never get access.
 */
export async function startRulesEnvironment(name) {
  const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId: `${PROJECT_ID}-${name}`,
    firestore: { rules, host: HOST, port: PORTS.firestore },
  });
  after(() => environment.cleanup());
  await environment.clearFirestore();

  const connect = (uid, claims) => environment.authenticatedContext(uid, claims).firestore();

  function seed(fieldsByPath, workspaceId = WORKSPACE_ID) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      for (const [path, fields] of Object.entries(fieldsByPath))
        await setDoc(doc(db, toFirestorePath(workspaceId, path)), fields);
    });
  }

  const buildMember = (role, active = true) => ({ role, active, status: 'available', prefs: {} });
  await seed({
    [WORKSPACE_PATH]: { name: 'Alpha' },
    'members/removed': buildMember('owner', false),
    'members/demoted': buildMember('viewer'),
    ...Object.fromEntries(ROLES.map((role) => [`members/${role}`, buildMember(role)])),
  });
  await seed({ 'members/neighbour': buildMember('owner') }, 'beta');

  return {
    seed,
    members: Object.fromEntries(
      ROLES.map((role) => [role, connect(role, { workspaceId: WORKSPACE_ID, role })]),
    ),
    outsiders: {
      'another workspace': connect('neighbour', { workspaceId: 'beta', role: 'owner' }),
      'a stranger': connect('stranger'),
      'claims with no member document': connect('unknown', { workspaceId: WORKSPACE_ID, role: 'owner' }),
      'a removed member': connect('removed', { workspaceId: WORKSPACE_ID, role: 'owner' }),
      'a demoted member with old claims': connect('demoted', { workspaceId: WORKSPACE_ID, role: 'owner' }),
      nobody: environment.unauthenticatedContext().firestore(),
    },
  };
}
