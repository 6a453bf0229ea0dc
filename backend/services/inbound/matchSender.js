import { queryClientsByDomain, queryContactsByEmail } from '../../domain/queries/clients.js';

async function findFirstRecord(store, queries) {
  const results = await Promise.all(queries.map((query) => store.find(query)));
  return results.flat()[0] ?? null;
}

/** Returns the ticket fields that say who sent `message`: by contact, then by a client's own domain. */
export async function matchSender(store, message, deskAddress) {
  // A web form sends from its own address and names the person in Reply-To.
  const replyAddress = message.replyTo.find((address) => address !== deskAddress) ?? message.from;
  const addresses = [...new Set([replyAddress, message.from])].filter(Boolean);
  const contactQueries = addresses.map((email) => queryContactsByEmail({ email }));
  const clientQueries = addresses.map((address) =>
    queryClientsByDomain({ domain: address.split('@').pop() }),
  );

  const contact = await findFirstRecord(store, contactQueries);
  const client = await (contact?.clientId
    ? store.get(`clients/${contact.clientId}`)
    : findFirstRecord(store, clientQueries));
  const isRequesterKnown = contact?.email === replyAddress;
  return {
    clientId: client?.id ?? null,
    clientName: client?.name ?? null,
    contactIds: isRequesterKnown ? [contact.id] : [],
    requester: replyAddress
      ? { name: isRequesterKnown ? contact.name : message.fromName, address: replyAddress }
      : null,
  };
}
