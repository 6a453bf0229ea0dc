import { getMessageBlocks } from '@rovedesk/backend/domain/messageBlocks.js';

function buildMessageRows(message, { isExpanded, isQuoteShown }) {
  if (!isExpanded(message)) return [{ id: message.id, rowType: 'collapsed', message }];

  const { bodyBlocks, quotedBlocks } = getMessageBlocks(message);
  const isShown = isQuoteShown(message);
  const toRows = (blocks, rowType) => blocks.map((block) => ({ ...block, rowType, message }));
  return [
    { id: message.id, rowType: 'header', message },
    ...toRows(bodyBlocks, 'body'),
    ...(quotedBlocks.length > 0
      ? [{ id: `${message.id}/toggle`, rowType: 'quoteToggle', message, isShown }]
      : []),
    ...(isShown ? toRows(quotedBlocks, 'quote') : []),
    { id: `${message.id}/footer`, rowType: 'footer', message },
  ];
}

/** Flattens `messages` and `events` into typed rows, oldest first. A message's first row has its id. */
export function buildThreadRows({ messages, events, ...foldState }) {
  // The sort is stable, so an event follows the message that caused it.
  const entries = [
    ...[...messages].reverse().map((message) => ({ time: message.sentAt, message })),
    ...[...events].reverse().map((event) => ({ time: event.createdAt, event })),
  ].sort((left, right) => left.time - right.time);

  return entries.flatMap(({ message, event }) =>
    message ? buildMessageRows(message, foldState) : { id: event.id, rowType: 'event', event },
  );
}
