export const MAX_STEP_COUNT = 100;

/** `ticks` maps an item's index to `{ memberId, tickedAt }`, so that each tick is a field of its own. */
export function buildChecklist({ processId, title, steps }, { client, ticket, member, now }) {
  return {
    processId,
    title,
    items: steps.map(({ text }) => ({ text, done: false })),
    ticks: {},
    status: 'active',
    clientId: client?.id ?? ticket?.clientId ?? null,
    clientName: client?.name ?? ticket?.clientName ?? null,
    ticketId: ticket?.id ?? null,
    ticketNumber: ticket?.number ?? null,
    startedBy: member.id,
    createdAt: now,
  };
}

export function countTickedItems({ ticks }) {
  return Object.values(ticks).filter(Boolean).length;
}

/** Returns the fields that ticking or unticking one item writes. The first tick of an item stands. */
export function getTickFields(checklist, { itemIndex, done, tickedAt }, { member, now }) {
  const newTick = { memberId: member.id, tickedAt: Math.min(tickedAt, now) };
  const tick = done ? (checklist.ticks[itemIndex] ?? newTick) : null;
  const ticks = { ...checklist.ticks, [itemIndex]: tick };
  const items = checklist.items.map(({ text }, index) => ({ text, done: Boolean(ticks[index]) }));
  return {
    [`ticks.${itemIndex}`]: tick,
    items,
    status: items.every((item) => item.done) ? 'complete' : 'active',
  };
}
