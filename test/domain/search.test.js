import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeText } from '../../backend/domain/mailHtml.js';
import { buildMessage } from '../../backend/domain/messages.js';
import { evaluateQuery } from '../../backend/domain/queries/evaluateQuery.js';
import { buildSnippet, findMatchRanges } from '../../backend/domain/search/matches.js';
import { listMessagePassages } from '../../backend/domain/search/passages.js';
import { searchCachedRecords } from '../../backend/domain/search/searchCachedRecords.js';
import { listIndexTerms, listQueryAlternatives } from '../../backend/domain/search/terms.js';
import { listTicketMatches, markHtmlMatches } from '../../backend/domain/search/ticketMatches.js';
import {
  buildEntries,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_TERM_COUNT,
} from '../../backend/services/search/buildEntries.js';
import { loadThreadPassages } from '../../backend/services/search/threadPassages.js';

function isFound(text, matching, queryText) {
  const indexTerms = listIndexTerms({ text, matching });
  return listQueryAlternatives(queryText).some((terms) => terms.every((term) => indexTerms.includes(term)));
}

function listHighlights(text, queryText, matching) {
  return findMatchRanges(text, queryText, matching).map(({ start, end }) => text.slice(start, end));
}

for (const [queryText, text, matching, expectedHighlights] of [
  ['jose MULLER', 'José Müller called', 'word', ['José', 'Müller']],
  ['café', 'The cafe\u0301 wifi', 'word', ['cafe\u0301']],
  ['strasse lodz', 'Straße in Łódź', 'word', ['Straße', 'Łódź']],
  ['οδος', 'ΟΔΌΣ Ερμού', 'word', ['ΟΔΌΣ']],
  ['whit', 'Dana Whitlock', 'prefix', ['Whit']],
  ['dana@alder.example', 'Write to dana@alder.example.', 'word', ['dana', 'alder', 'example']],
  ['02079460123', '+44 20 7946 0123', 'substring', ['946 0123']],
  ['(415) 555-0142', 'Call 4155550142 today', 'word', ['4155550142']],
  ['0142', '4155550142', 'substring', ['0142']],
  ['5cg-1234-xyz', 'Serial 5CG1234XYZ', 'word', ['5CG1234XYZ']],
  ['5cg1234xyz', 'Serial 5CG-1234-XYZ', 'word', ['5CG-1234-XYZ']],
  ['34xy', '5CG1234XYZ', 'substring', ['34XY']],
  ['打印机', '前台的HP打印机坏了', 'word', ['打印机']],
  ['hp 坏', '前台的HP打印机坏了', 'word', ['HP', '坏']],
  ['プリンター', '受付のプリンターが故障', 'word', ['プリンター']],
  ['프린터', '프린터가 고장', 'word', ['프린터']],
  ['เครื่องพิมพ์', 'เครื่องพิมพ์เสีย', 'word', ['เครื่องพิมพ์']],
]) {
  test(`"${queryText}" finds and highlights "${text}"`, () => {
    assert.ok(isFound(text, matching, queryText));
    assert.deepEqual(listHighlights(text, queryText, matching), expectedHighlights);
  });
}

test('a prefix does not find a word of a mail', () => {
  assert.equal(isFound('The printer', 'word', 'print'), false);
});

test('the middle of a word is not highlighted', () => {
  assert.deepEqual(listHighlights('support port', 'port'), ['port']);
});

test('any text with a word in it finds itself', () => {
  const findsItself = (text) => listQueryAlternatives(text).length === 0 || isFound(text, 'word', text);

  fc.assert(fc.property(fc.string({ unit: 'binary' }), findsItself), { seed: 1, numRuns: 500 });
});

test('every term is a valid Firestore field name', () => {
  const isValid = (term) => term.isWellFormed() && /^[^.*~/[\]_`]+$/.test(term);
  const listTerms = (text) => [
    ...listIndexTerms({ text, matching: 'substring' }),
    ...listQueryAlternatives(text).flat(),
  ];
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(anyText, (text) => listTerms(text).every(isValid)),
    { seed: 1, numRuns: 500 },
  );
});

test('a query uses its first 12 words, and 32 characters of each', () => {
  const [terms] = listQueryAlternatives([...'abcdefghijklmn'].map((letter) => letter.repeat(40)).join(' '));

  assert.deepEqual([terms.length, terms[0].length], [12, 32]);
});

test('the entries of a record are bounded in size and number', () => {
  const words = Array.from(
    { length: (MAX_ENTRY_COUNT + 1) * MAX_ENTRY_TERM_COUNT },
    (_, index) => `w${index}`,
  );

  const entries = buildEntries([{ text: words.join(' '), matching: 'word' }]);

  assert.deepEqual(
    entries.map(({ terms }) => Object.keys(terms).length),
    Array(MAX_ENTRY_COUNT).fill(MAX_ENTRY_TERM_COUNT),
  );
});

test('the first 500,000 characters of a mail are searched', () => {
  const [mailPassage] = listMessagePassages(buildMessage({ bodyHtml: 'x'.repeat(500_001) }));

  assert.equal(mailPassage.text.length, 500_000);
});

test("a ticket's latest 1,000 notes are searched", async () => {
  const notes = Array.from({ length: 1001 }, (_, index) => ({ id: `note-${index}`, createdAt: index }));
  const find = async (query) => evaluateQuery(query.collection.endsWith('notes') ? notes : [], query);

  const passages = await loadThreadPassages({ store: { find } }, 'ticket');

  assert.deepEqual([passages.length, passages[0].sourceId], [1000, 'note-1']);
});

test('a snippet starts at a word shortly before the match', () => {
  const snippet = buildSnippet(`${'earlier '.repeat(50)}fuser ${'later '.repeat(50)}`, 'fuser');

  assert.match(snippet, /^…(earlier ){3}fuser later.*…$/);
});

test('a match across inline tags is marked in each part, and text stays text', () => {
  assert.equal(
    markHtmlMatches('<p><b>Pri</b>nter &lt;b&gt; printer</p>', 'printer', 1),
    '<p><b><span class="match">Pri</span></b><span class="match">nter</span> &lt;b&gt; <span class="activeMatch">printer</span></p>',
  );
});

test('marking any query in any text adds only match spans', () => {
  const fragment = fc.constantFrom(
    '<',
    '>',
    '&',
    '"',
    ' ',
    ';',
    'amp',
    'lt',
    'span',
    '$&',
    '.*',
    '(',
    'é',
    '服务',
  );
  const anyText = fc.array(fragment, { maxLength: 20 }).map((parts) => parts.join(''));
  const property = fc.property(anyText, anyText, (prefix, queryText) => {
    const html = encodeText(`${prefix} ${queryText}`);
    const markedHtml = markHtmlMatches(html, queryText, null);
    assert.equal(markedHtml.replace(/<span class="match">([^<>]*)<\/span>/g, '$1'), html);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("a ticket's matches are in reading order: subject, mail, history, notes", () => {
  const messages = [
    buildMessage({ id: 'newer', bodyHtml: 'toner', quotedHtml: 'toner' }),
    buildMessage({ id: 'older', bodyHtml: 'toner and toner' }),
  ];

  const matches = listTicketMatches(
    { ticketId: 't', subject: 'Toner', messages, notes: [{ id: 'note', text: 'toner' }] },
    'toner',
  );

  assert.deepEqual(
    matches.map(({ key }) => key),
    ['t/0', 'older/body/0/0', 'older/body/0/1', 'newer/body/0/0', 'newer/quoted/0/0', 'note/0'],
  );
});

test('the offline search finds cached mail, and puts a ticket number first', () => {
  const collections = {
    tickets: {
      event: { id: 'event', number: 4700, subject: 'Sign-in failures', createdAt: 2 },
      numbered: { id: 'numbered', number: 4625, subject: 'Printer jam', createdAt: 1 },
      other: { id: 'other', number: 4701, subject: 'VPN', createdAt: 3 },
    },
    'tickets/event/messages': { message: buildMessage({ id: 'message', bodyHtml: 'Event 4625 again' }) },
  };

  const { groups } = searchCachedRecords(collections, { text: '4625', types: ['ticket'], limit: 10 });

  assert.deepEqual(
    groups[0].results.map(({ record, match }) => [record.id, match.field]),
    [
      ['numbered', 'number'],
      ['event', 'mail'],
    ],
  );
});
