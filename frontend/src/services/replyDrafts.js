// A draft holds the composer's form values. `to` and `cc` are comma-separated, and their last entry is the
// address that is still being typed.

const DRAFT_KEY_PREFIX = 'replyDraft/';

export function getDraftKey(ticketId) {
  return DRAFT_KEY_PREFIX + ticketId;
}

export function listDrafts(deviceValues) {
  return Object.entries(deviceValues.store.getState())
    .filter(([key, value]) => value && key.startsWith(DRAFT_KEY_PREFIX))
    .map(([, draft]) => draft);
}

/** Returns the addresses in typed or pasted `text`, which may use the form `"Lee, Pat" <pat@example.com>`. */
export function splitAddresses(text) {
  const addresses = text
    .replace(/"[^"]*"/g, '')
    .split(/[,;\n]/)
    .map((entry) => (entry.match(/<([^<>]*)>/)?.[1] ?? entry).trim().toLowerCase());
  return [...new Set(addresses.filter(Boolean))];
}

export function joinAddresses(addresses, partialAddress = '') {
  return [...addresses, partialAddress].join(',');
}

/** Converts the input of `message.send` to a draft. */
export function toDraft({ kind, to, cc, ...fields }) {
  const replyMode = cc.length > 0 ? 'replyAll' : 'reply';
  return {
    ...fields,
    mode: kind === 'forward' ? kind : replyMode,
    to: joinAddresses(to ?? []),
    cc: joinAddresses(cc),
  };
}

export function toSendInput({ mode, to, cc, ...fields }) {
  return {
    ...fields,
    kind: mode === 'forward' ? mode : 'reply',
    to: splitAddresses(to),
    cc: splitAddresses(cc),
  };
}

/** Returns the input that would send a stored outbound `message` again, without its logged time. */
export function toResendInput(message) {
  const ownAttachments = message.attachments.filter(({ isForwarded }) => !isForwarded);
  return {
    ticketId: message.ticketId,
    kind: message.kind,
    inReplyToId: message.inReplyToId,
    to: message.to,
    cc: message.cc,
    text: message.bodyText,
    attachments: ownAttachments,
    storageKeys: Object.fromEntries(ownAttachments.map((file) => [file.id, file.storageKey])),
    omittedAttachmentIds: message.omittedAttachmentIds,
    time: null,
    status: message.requestedStatus,
    seenInboundAt: message.seenInboundAt,
  };
}

export function hasDraftContent({ mode, to, text, attachments, time }) {
  return Boolean(text.trim() || time || (mode === 'forward' && to)) || attachments.length > 0;
}

/** Makes the `input` of `message.send` its ticket's draft, ahead of anything drafted there since. */
export function restoreDraft(deviceValues, input) {
  const key = getDraftKey(input.ticketId);
  const { text = '', attachments = [], storageKeys } = deviceValues.getValue(key) ?? {};
  const attachmentsById = new Map([...input.attachments, ...attachments].map((file) => [file.id, file]));
  return deviceValues.setValue(key, {
    ...toDraft(input),
    text: text.startsWith(input.text) ? text : `${input.text}\n\n${text}`.trim(),
    attachments: [...attachmentsById.values()],
    storageKeys: { ...input.storageKeys, ...storageKeys },
    // A timer keeps running until the draft is sent again.
    time: input.time && { ...input.time, endedAt: undefined },
  });
}
