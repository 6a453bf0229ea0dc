import { encodeText, extractText, listHtmlParts } from '../mailHtml.js';
import { getMessageBlocks } from '../messageBlocks.js';
import { findMatchRanges, splitByRanges } from './matches.js';

function listMessageSources(message) {
  const { bodyBlocks, quotedBlocks } = getMessageBlocks(message);
  return [...bodyBlocks, ...quotedBlocks].map((block, index) => ({
    segment: 'mail',
    sourceId: message.id,
    blockId: block.id,
    isQuoted: index >= bodyBlocks.length,
    text: extractText(block.html),
  }));
}

/**
 * Returns every match of `queryText` in reading order: subject, mail, then notes. `messages` and `notes` are
 * newest first. `matchIndex` counts within the subject, block or note, and `position` is from 0 to 1 there.
 */
export function listTicketMatches({ ticketId, subject, messages, notes }, queryText) {
  const sources = [
    { segment: 'mail', sourceId: ticketId, text: subject },
    ...[...messages].reverse().flatMap(listMessageSources),
    ...[...notes].reverse().map(({ id, text }) => ({ segment: 'team', sourceId: id, text })),
  ];
  return sources.flatMap(({ text, ...source }) =>
    findMatchRanges(text, queryText).map(({ start }, matchIndex) => ({
      ...source,
      key: `${source.blockId ?? source.sourceId}/${matchIndex}`,
      matchIndex,
      position: start / text.length,
    })),
  );
}

/** Wraps the matches in `html` in spans of class `match`, or `activeMatch` for the one at `activeIndex`. */
export function markHtmlMatches(html, queryText, activeIndex) {
  const ranges = findMatchRanges(extractText(html), queryText);
  if (ranges.length === 0) return html;

  function markRun({ text, matchIndex }) {
    if (matchIndex === null) return encodeText(text);
    return `<span class="${matchIndex === activeIndex ? 'activeMatch' : 'match'}">${encodeText(text)}</span>`;
  }

  let markedHtml = '';
  let offset = 0;
  for (const { source, isTag, text } of listHtmlParts(html)) {
    markedHtml += isTag ? source : splitByRanges(text, ranges, offset).map(markRun).join('');
    offset += text.length;
  }
  return markedHtml;
}
