import { CommandError } from '../domain/errors.js';
import { WORKSPACE_PATH } from '../domain/paths.js';
import { foldText } from '../domain/text.js';
import { TEST_MAIL_PATH } from '../domain/workspace.js';
import { enqueueJob } from '../services/jobQueue.js';

const MAX_LABEL_COUNT = 100;

/** Saves `fields`, which the command's schema has limited to one group of settings. */
export function updateSettings({ store }, fields) {
  store.update(WORKSPACE_PATH, fields);
}

/** Adds or replaces a board or a tag. */
export function saveLabel({ store, workspace }, { list, ...label }) {
  const otherLabels = workspace[list].filter(({ id }) => id !== label.id);
  if (otherLabels.some(({ name }) => foldText(name) === foldText(label.name))) {
    throw new CommandError('exists', 'That name is already in use.', 'name');
  }
  if (otherLabels.length >= MAX_LABEL_COUNT) {
    throw new CommandError('limit', `A workspace can have ${MAX_LABEL_COUNT} ${list}. Remove one first.`);
  }
  const labels = [...otherLabels, label].sort((left, right) => left.name.localeCompare(right.name));
  store.update(WORKSPACE_PATH, { [list]: labels });
}

/** Tickets keep the id, so saving the same label again restores it on them. */
export function removeLabel({ store, workspace }, { list, id }) {
  store.update(WORKSPACE_PATH, { [list]: workspace[list].filter((label) => label.id !== id) });
}

export function listTimeZones() {
  return ['UTC', ...Intl.supportedValuesOf('timeZone')];
}

export function requestTestMail({ store, member, now }) {
  store.set(TEST_MAIL_PATH, { address: member.email, state: 'sending', reason: null, requestedAt: now });
  enqueueJob(store, 'workspace.sendTestMail', { address: member.email });
}
