import { randomUUID } from 'node:crypto';
import { WORKSPACE_PATH } from '../../backend/domain/paths.js';
import { queryViewTickets } from '../../backend/domain/queries/tickets.js';
import { selectUnsentItems } from '../../frontend/src/services/outbox/scheduling.js';
import { openSession } from '../../frontend/src/services/session.js';
import { connectMember } from '../support/firebaseClient.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { waitUntil } from '../support/waitUntil.js';
import { startFaultyNetwork } from './faultyNetwork.js';

/** Runs the app's real session, cache and outbox for one member, behind a faulty network. */
export async function startSimulatedDevice({ workspace, memberKey, random, countFault }) {
  let storage = createMemoryStorage();
  let sessionPromise;

  function handleFault(fault) {
    countFault(fault);
    if (fault === 'restartMidSend') sessionPromise = sessionPromise.then(restartApp);
  }

  await workspace.createLogin(memberKey);
  const network = await startFaultyNetwork(random, handleFault);
  const { firebase, memberId, close: closeClient } = await connectMember(workspace, memberKey, network.ports);

  async function launchApp() {
    const options = {
      firebase,
      storage,
      memberId,
      workspaceId: workspace.id,
      media: null,
      createId: randomUUID,
    };
    const session = await openSession({ ...options, onRemoved: () => countFault('unexpectedSignOut') });
    session.liveQueries.subscribe(queryViewTickets({ view: 'all' }));
    const { getRecord, store } = session.recordCache;
    await waitUntil(
      () => getRecord(WORKSPACE_PATH) && getRecord(`members/${memberId}`) && store.getState().tickets,
    );
    return session;
  }

  // The new app gets a copy of the storage, so nothing that the old one does afterwards reaches it.
  async function restartApp(session) {
    await session.close();
    storage = createMemoryStorage(storage.values);
    return launchApp();
  }

  async function submit(command, input) {
    const id = randomUUID();
    sessionPromise = sessionPromise.then(async (session) => {
      await session.submit(command, input, { id, summary: command.name });
      return session;
    });
    await sessionPromise;
    return id;
  }

  async function listUnsentItems() {
    return selectUnsentItems((await sessionPromise).outbox.store.getState());
  }

  async function stop() {
    await (await sessionPromise).close();
    await closeClient();
    network.stop();
  }

  sessionPromise = launchApp();
  await sessionPromise;
  return { memberKey, memberId, submit, listUnsentItems, cutConnections: network.cutConnections, stop };
}
