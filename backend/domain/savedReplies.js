import { deleteRecord, setRecord } from './patches.js';

const HONORIFIC_PATTERN = /^(dr|mr|mrs|ms|mx|miss|prof)\.?\s+/i;

/** Handles both `Dana Whitlock` and the directory order `Whitlock, Dana`. */
function getFirstName(fullName) {
  const [firstPart, secondPart] = fullName.split(',').map((part) => part.trim());
  const givenNames = secondPart && !firstPart.includes(' ') ? secondPart : firstPart;
  return givenNames.replace(HONORIFIC_PATTERN, '').split(/\s+/)[0];
}

const RESOLVERS_BY_PLACEHOLDER = {
  contactFirstName: ({ contactName }) => contactName && getFirstName(contactName),
  contactName: ({ contactName }) => contactName,
  clientName: ({ ticket }) => ticket.clientName,
  ticketNumber: ({ ticket }) => ticket.number && `#${ticket.number}`,
  ticketSubject: ({ ticket }) => ticket.subject,
  myFirstName: ({ member }) => getFirstName(member.name),
  myName: ({ member }) => member.name,
};

export const PLACEHOLDER_NAMES = Object.keys(RESOLVERS_BY_PLACEHOLDER);

const PLACEHOLDER_PATTERN = new RegExp(`\\{(${PLACEHOLDER_NAMES.join('|')})\\}`, 'g');

export function replacePlaceholders(body, getValue) {
  return body.replace(PLACEHOLDER_PATTERN, (placeholder, name) => getValue(name) || placeholder);
}

/** `values` is `{ contactName, ticket, member }`. A placeholder with no value stays, for the author to fill. */
export function fillPlaceholders(body, values) {
  return replacePlaceholders(body, (name) => RESOLVERS_BY_PLACEHOLDER[name](values));
}

/** Returns the first placeholder in `text`, with its braces, or `null`. */
export function findPlaceholder(text) {
  return text.match(PLACEHOLDER_PATTERN)?.[0] ?? null;
}

export function buildSavedReplyPatch({ id, title, body }, ownerId) {
  return setRecord(`savedReplies/${id}`, { title, body, ownerId });
}

export function buildSavedReplyDeletion({ id }) {
  return deleteRecord(`savedReplies/${id}`);
}
