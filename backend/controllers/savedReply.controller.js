import { CommandError } from '../domain/errors.js';
import { buildSavedReplyDeletion, buildSavedReplyPatch } from '../domain/savedReplies.js';

async function assertNotPersonal(store, replyId) {
  const reply = await store.get(`savedReplies/${replyId}`);
  if (reply?.ownerId) throw new CommandError('not-owner', 'Only its owner can change a personal reply.');
}

export async function saveSharedReply({ store }, input) {
  await assertNotPersonal(store, input.id);
  store.applyPatches([buildSavedReplyPatch(input, null)]);
}

export async function deleteSharedReply({ store }, input) {
  await assertNotPersonal(store, input.id);
  store.applyPatches([buildSavedReplyDeletion(input)]);
}
