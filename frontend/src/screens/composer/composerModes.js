import { router } from 'expo-router';

export const ICONS_BY_MODE = {
  reply: 'arrow-undo-outline',
  replyAll: 'people-outline',
  forward: 'arrow-redo-outline',
};
export const COMPOSER_MODES = Object.keys(ICONS_BY_MODE);

export function getComposerPath(ticketId) {
  return `/tickets/${ticketId}/reply`;
}

/** `params` is `{ mode, messageId }`, `{ outboxItemId }` or `{ draftId }`. Without any, the draft continues. */
export function openComposer(ticketId, params = {}) {
  router.navigate({ pathname: getComposerPath(ticketId), params });
}
