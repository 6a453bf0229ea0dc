import { readdirSync } from 'node:fs';
import { DEMO_WORKSPACE_ID } from '../../dev/settings.js';

// Where the directory of a detail route is not named after its collection.
const COLLECTIONS_BY_DIRECTORY = {
  asset: 'assets',
  client: 'clients',
  member: 'members',
  passwords: 'vaultEntries',
  person: 'members',
  process: 'processes',
  'radar-items': 'radarItems',
  report: 'reports',
  'saved-reply': 'savedReplies',
  'time-entries': 'timeEntries',
  'time-off': 'timeOff',
};

const FIXED_PARAMETERS = {
  '[figure]': 'opened?from=2020-01-01&to=2020-01-31',
  '[type]': 'assets',
  '[name]': 'tabs',
  '[attachmentId]': 'unknown',
  '[...segments]': 'unknown',
  '[...unmatched]': 'unknown',
};

/** Returns every route in frontend/app, such as `/quotes/[id]/edit`. */
export function listRoutes() {
  return readdirSync('frontend/app', { recursive: true })
    .filter((name) => name.endsWith('.jsx') && !name.includes('_layout'))
    .map((name) => `/${name}`.replace(/\(tabs\)\/|(\/index)?\.jsx$/g, '') || '/')
    .sort();
}

/** Fills the parameters of `route` with records of the demo workspace. */
export async function resolveDemoPath(db, route) {
  async function findFirstId(collection) {
    return (await db.collection(`workspaces/${DEMO_WORKSPACE_ID}/${collection}`).limit(1).get()).docs[0].id;
  }

  const directory = route.split('/')[1];
  const id = route.includes('[id]') && (await findFirstId(COLLECTIONS_BY_DIRECTORY[directory] ?? directory));
  const messageId = route.includes('[messageId]') && (await findFirstId(`tickets/${id}/messages`));
  const parameters = { ...FIXED_PARAMETERS, '[id]': id, '[messageId]': messageId };
  return route.replace(/\[.+?\]/g, (name) => parameters[name]);
}
