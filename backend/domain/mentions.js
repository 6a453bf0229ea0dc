// A mention is `@` and a member's full name, so a note reads the same in search results and alerts.

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const TRAILING_MENTION = /(?:^|[\s(])@((?:[^\s@]+ ?){0,2})$/;

function findMentionedMember(text, index, members) {
  if (WORD_CHARACTER.test(text[index - 1] ?? '')) return undefined;
  return members.find(
    ({ name }) =>
      text.startsWith(name, index + 1) && !WORD_CHARACTER.test(text[index + 1 + name.length] ?? ''),
  );
}

/** Splits `text` into `{ text, startIndex, memberId }` segments. Only a mention of `members` has a `memberId`. */
export function splitMentions(text, members) {
  const longestNameFirst = [...members].sort((left, right) => right.name.length - left.name.length);
  const segments = [];
  let segmentStart = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const member = index >= segmentStart && findMentionedMember(text, index, longestNameFirst);
    if (!member) continue;
    segments.push(
      { text: text.slice(segmentStart, index), startIndex: segmentStart },
      { text: `@${member.name}`, startIndex: index, memberId: member.id },
    );
    segmentStart = index + 1 + member.name.length;
  }
  return [...segments, { text: text.slice(segmentStart), startIndex: segmentStart }].filter(
    (segment) => segment.text,
  );
}

/** Returns the ids of the `members` that `text` mentions. Members who share a name are all included. */
export function findMentionedIds(text, members) {
  const mentionTexts = splitMentions(text, members)
    .filter(({ memberId }) => memberId)
    .map((segment) => segment.text);
  return members.filter(({ name }) => mentionTexts.includes(`@${name}`)).map(({ id }) => id);
}

/** Returns the `prefix` and `startIndex` of a mention that is being typed at `cursorIndex`, or `null`. */
export function findPartialMention(text, cursorIndex) {
  const prefix = text.slice(0, cursorIndex).match(TRAILING_MENTION)?.[1];
  return prefix === undefined ? null : { prefix, startIndex: cursorIndex - prefix.length - 1 };
}
