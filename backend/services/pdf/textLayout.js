import createBidi from 'bidi-js';
import { LineBreaker } from 'linebreak';

const bidi = createBidi();
const segmenter = new Intl.Segmenter();

const RIGHT_TO_LEFT_SCRIPT_PATTERN = /^[\p{scx=Arabic}\p{scx=Hebrew}]/u;

/** Returns the graphemes of `paragraph` in reading order, each with its `font` and `visualIndex`. */
export function splitIntoGraphemes(paragraph, fontStack) {
  const embedding = bidi.getEmbeddingLevels(paragraph);
  const visualIndexes = new Map(
    bidi.getReorderedIndices(paragraph, embedding).map((index, visualIndex) => [index, visualIndex]),
  );
  const findFont = fontStack.getFontFinder(paragraph);

  const graphemes = Array.from(segmenter.segment(paragraph), ({ segment, index }) => {
    const level = embedding.levels[index];
    const isRightToLeft = level % 2 === 1;
    const text = (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
    // fontkit takes a run's direction from its script, which is wrong for Arabic digits and for punctuation
    // between right-to-left words. Such graphemes are positioned one by one.
    const canJoinRun = isRightToLeft === RIGHT_TO_LEFT_SCRIPT_PATTERN.test(text);
    return { text, index, level, canJoinRun, font: findFont(text), visualIndex: visualIndexes.get(index) };
  });
  return { graphemes, isRightToLeft: embedding.paragraphs[0]?.level === 1 };
}

/** Joins `graphemes` into runs of one font and direction, ordered from left to right. */
function joinIntoRuns(graphemes) {
  const runs = [];
  for (const grapheme of graphemes) {
    const run = runs.at(-1);
    const { canJoinRun, font, level, text } = grapheme;
    if (run?.canJoinRun && canJoinRun && run.font === font && run.level === level) run.text += text;
    else runs.push({ ...grapheme });
  }
  return runs.sort((first, second) => first.visualIndex - second.visualIndex);
}

function splitIntoWords(paragraph, graphemes) {
  const breaker = new LineBreaker(paragraph);
  const words = [];
  let breakIndex = 0;
  for (const grapheme of graphemes) {
    if (grapheme.index >= breakIndex) words.push([]);
    while (grapheme.index >= breakIndex) breakIndex = breaker.nextBreak().position;
    words.at(-1).push(grapheme);
  }
  return words;
}

function wrapWords(words, width, measureGraphemes) {
  const lines = [[]];
  let lineWidth = 0;
  const splitIfTooWide = (word) => (measureGraphemes(word) > width ? word.map((item) => [item]) : [word]);
  for (const word of words.flatMap(splitIfTooWide)) {
    const wordWidth = measureGraphemes(word);
    if (lineWidth > 0 && lineWidth + wordWidth > width) {
      lines.push([]);
      lineWidth = 0;
    }
    lines.at(-1).push(...word);
    lineWidth += wordWidth;
  }
  return lines;
}

/**
 * Breaks `paragraph` into `lines` of at most `width` points, each a list of `{ text, font }` runs. With
 * `ellipsis` it is truncated to one line. `measureRun(run)` returns a width in points.
 */
export function layOutParagraph(paragraph, { width, ellipsis, fontStack, measureRun }) {
  const { graphemes, isRightToLeft } = splitIntoGraphemes(paragraph, fontStack);
  const measureGraphemes = (items) => joinIntoRuns(items).reduce((sum, run) => sum + measureRun(run), 0);
  const words = splitIntoWords(paragraph, graphemes);
  let lines = wrapWords(words, width, measureGraphemes);

  if (ellipsis && lines.length > 1) {
    const mark = { text: '…', font: fontStack.baseFont, visualIndex: isRightToLeft ? -1 : paragraph.length };
    const [firstLine] = wrapWords(words, width - measureRun(mark), measureGraphemes);
    lines = [[...firstLine, mark]];
  }
  return { lines: lines.map(joinIntoRuns), isRightToLeft };
}
