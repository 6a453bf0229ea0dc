import { getPassageTerms } from '../../domain/search/passages.js';

// Each term makes two index entries, and a document may have 40,000.
export const MAX_ENTRY_TERM_COUNT = 5000;
export const MAX_ENTRY_COUNT = 20;
const MAX_NAME_TERM_COUNT = 1000;
const MAX_ENTRY_TEXT_LENGTH = 4000;

/** Keeps thread text for snippets while it fits. Past that, a passage keeps only the terms that it added. */
function buildStoredPassages(addedTermsByPassage) {
  let remainingLength = MAX_ENTRY_TEXT_LENGTH;
  const threadEntries = [...addedTermsByPassage].filter(([passage]) => passage.sourceId);
  return threadEntries.map(([{ text, ...source }, addedTerms]) => {
    if (text.length > remainingLength) return { ...source, terms: addedTerms.join(' ') };
    remainingLength -= text.length;
    return { ...source, text };
  });
}

/** Returns the `{ terms, passages }` of a record's search entries. Each repeats the terms of its names. */
export function buildEntries(passages) {
  const namePassages = passages.filter(({ matching }) => matching !== 'word');
  const nameTerms = namePassages.flatMap(getPassageTerms).slice(0, MAX_NAME_TERM_COUNT);
  const createDraft = () => ({ terms: new Set(nameTerms), addedTermsByPassage: new Map() });
  const drafts = [createDraft()];

  for (const passage of passages) {
    for (const term of getPassageTerms(passage)) {
      if (drafts.at(-1).terms.has(term)) continue;
      if (drafts.at(-1).terms.size === MAX_ENTRY_TERM_COUNT) drafts.push(createDraft());
      const { terms, addedTermsByPassage } = drafts.at(-1);
      if (!addedTermsByPassage.has(passage)) addedTermsByPassage.set(passage, []);
      addedTermsByPassage.get(passage).push(term);
      terms.add(term);
    }
  }

  return drafts.slice(-MAX_ENTRY_COUNT).map(({ terms, addedTermsByPassage }) => ({
    terms: Object.fromEntries([...terms].map((term) => [term, true])),
    passages: buildStoredPassages(addedTermsByPassage),
  }));
}
