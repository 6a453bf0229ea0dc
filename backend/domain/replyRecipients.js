function stripSubaddress(address) {
  return address.toLowerCase().replace(/\+[^@]*@/, '@');
}

/** True for a message that travelled by mail. The details of a call are never quoted or forwarded. */
export function isMailMessage(message) {
  return message.kind !== 'log';
}

/** Returns the message that a plain "Reply" answers: the newest mail from a person, else our newest reply. */
export function findDefaultSource(messages) {
  const newestFirst = [...messages].sort((left, right) => right.sentAt - left.sentAt);
  return (
    newestFirst.find(({ kind, automatic }) => kind === 'mail' && !automatic) ??
    newestFirst.find(({ kind }) => kind === 'reply') ??
    null
  );
}

function getPrimaryAddresses(source, ticket) {
  if (!source) return [ticket.requester?.address];
  if (source.direction === 'out') return source.to;
  return source.replyTo.length > 0 ? source.replyTo : [source.from];
}

/**
 * Returns the `to` and `cc` of an answer to `source`, which is `null` on a ticket with no mail. `mode` is
 * `reply`, `replyAll` or `forward`. The ticket's `contacts` are copied; `deskAddress` never is.
 */
export function getReplyRecipients({ mode, source, ticket, contacts, deskAddress }) {
  if (mode === 'forward') return { to: [], cc: [] };

  function normalizeAddresses(addresses) {
    const uniqueAddresses = new Set(addresses.filter(Boolean).map((address) => address.toLowerCase()));
    return [...uniqueAddresses].filter(
      (address) => stripSubaddress(address) !== stripSubaddress(deskAddress),
    );
  }

  const primaryAddresses = normalizeAddresses(getPrimaryAddresses(source, ticket));
  const copiedAddresses = normalizeAddresses([
    ...(source && mode === 'replyAll' ? [...source.to, ...source.cc] : []),
    ...contacts.filter(({ archived }) => !archived).map(({ email }) => email),
  ]);
  const to = primaryAddresses.length > 0 ? primaryAddresses : copiedAddresses.slice(0, 1);
  return { to, cc: copiedAddresses.filter((address) => !to.includes(address)) };
}
