import { splitIntoChunks } from '../../domain/arrays.js';
import { BRAND_COLORS as colors } from '../../domain/brand.js';
import { ensureSpace, getContentBox, setTextStyle } from './document.js';

// Each block starts at `pdf.y`, spans the content box and leaves `pdf.y` below itself.

const BLOCK_GAP = 14;
const PADDING = 8;
const FACTS_PER_ROW = 3;
const TOTALS_WIDTH = 240;
const LABEL_STYLE = { font: 'bold', size: 8, color: 'textMuted' };

// pdfkit's time and memory grow with the square of the length of a run that it cannot wrap.
const UNBROKEN_RUN_PATTERN = /[^ \n]{200}(?=[^ \n])/gu;
const SPACE_RUN_PATTERN = / {200}/g;
const PARAGRAPH_CHUNK_PATTERN = /[^]{1,2000}(?:[ \u200b]|$)/gu;
const ZERO_WIDTH_SPACE = '\u200b';

// The font has no glyph for a control character.
function toPrintableText(value) {
  return String(value ?? '')
    .replaceAll('\t', '    ')
    .replace(/(?!\n)\p{Cc}/gu, '')
    .replace(UNBROKEN_RUN_PATTERN, `$&${ZERO_WIDTH_SPACE}`)
    .replace(SPACE_RUN_PATTERN, '$&\n')
    .replace(/\n{4,}/g, '\n\n\n');
}

// Inter's contextual alternates draw `3x9` as `3×9` and `->` as an arrow. Turning them off bypasses
// pdfkit's layout cache, so it is done only for text that they could alter.
function getFontFeatures(text) {
  return /\d ?[x*] ?\d|[<>]/.test(text) ? { calt: false } : undefined;
}

function drawFlowingText(pdf, text, { align, ...style }, gapBelow) {
  const { left, width } = getContentBox(pdf);
  setTextStyle(pdf, style);
  const paragraphs = toPrintableText(text).split(/(?<=\n)/);
  for (const chunk of paragraphs.flatMap((paragraph) => paragraph.match(PARAGRAPH_CHUNK_PATTERN) ?? [])) {
    pdf.text(chunk, left, pdf.y, { width, align, lineGap: 2, features: getFontFeatures(chunk) });
  }
  pdf.y += gapBelow;
}

export function drawTitle(pdf, title, subtitle = '') {
  drawFlowingText(pdf, title, { font: 'bold', size: 20 }, 0);
  drawFlowingText(pdf, subtitle, { size: 12, color: 'textSecondary', align: 'left' }, BLOCK_GAP);
}

/** A section heading, kept on the same page as the first lines below it. */
export function drawHeading(pdf, text) {
  if (!ensureSpace(pdf, 90)) pdf.y += 6;
  drawFlowingText(pdf, text, { font: 'bold', size: 12, color: 'primary' }, 6);
}

/** `style` is that of setTextStyle. A right-to-left paragraph is aligned right. */
export function drawParagraph(pdf, text, style = {}) {
  drawFlowingText(pdf, text, style, BLOCK_GAP);
}

function layOutColumns({ left, width }, columns) {
  const totalWeight = columns.reduce((total, { weight = 1 }) => total + weight, 0);
  let nextLeft = left;
  return columns.map(({ weight = 1, align = 'left' }) => {
    const columnLeft = nextLeft;
    nextLeft += (width * weight) / totalWeight;
    return { left: columnLeft + PADDING, width: nextLeft - columnLeft - 2 * PADDING, align };
  });
}

function measureCells(pdf, layout, cells, style) {
  setTextStyle(pdf, style);
  const heights = layout.map(({ width }, index) =>
    pdf.heightOfString(toPrintableText(cells[index]), { width, features: getFontFeatures(cells[index]) }),
  );
  return Math.max(...heights);
}

function drawCells(pdf, layout, cells, style, top) {
  setTextStyle(pdf, style);
  layout.forEach(({ left, width, align }, index) => {
    const options = { width, align, height: pdf.page.maxY() - top, features: getFontFeatures(cells[index]) };
    pdf.text(toPrintableText(cells[index]), left, top, options);
  });
}

/** Draws `[label, value]` pairs in a grid. Pairs with an empty value are skipped. */
export function drawFacts(pdf, facts) {
  const { left, width } = getContentBox(pdf);
  const columns = Array.from({ length: FACTS_PER_ROW }, () => ({}));
  const layout = layOutColumns({ left: left - PADDING, width: width + 2 * PADDING }, columns);
  const shownFacts = facts.filter(([, value]) => toPrintableText(value) !== '');

  for (const row of splitIntoChunks(shownFacts, FACTS_PER_ROW)) {
    const labels = row.map(([label]) => label.toUpperCase());
    const values = row.map(([, value]) => value);
    const labelHeight = measureCells(pdf, layout, labels, LABEL_STYLE) + 3;
    const rowHeight = labelHeight + measureCells(pdf, layout, values) + BLOCK_GAP;
    ensureSpace(pdf, rowHeight);
    const top = pdf.y;
    drawCells(pdf, layout, labels, LABEL_STYLE, top);
    drawCells(pdf, layout, values, {}, top + labelHeight);
    pdf.y = top + rowHeight;
  }
}

/**
 * Draws `rows` of cells under a header that repeats on every page. `columns` are `{ label, weight, align }`,
 * where `weight` is the column's share of the width.
 */
export function drawTable(pdf, { columns, rows }) {
  const { left, width } = getContentBox(pdf);
  const layout = layOutColumns({ left, width }, columns);
  const labels = columns.map(({ label }) => label.toUpperCase());
  const headerHeight = measureCells(pdf, layout, labels, LABEL_STYLE) + 2 * PADDING;

  function drawHeaderRow() {
    const top = pdf.y;
    pdf.roundedRect(left, top, width, headerHeight, 4).fill(colors.inset);
    drawCells(pdf, layout, labels, { ...LABEL_STYLE, color: 'textSecondary' }, top + PADDING);
    pdf.y = top + headerHeight;
  }

  rows.forEach((cells, index) => {
    const rowHeight = measureCells(pdf, layout, cells) + 2 * PADDING;
    const isNewPage = ensureSpace(pdf, index === 0 ? headerHeight + rowHeight : rowHeight);
    if (isNewPage || index === 0) drawHeaderRow();
    const top = pdf.y;
    drawCells(pdf, layout, cells, {}, top + PADDING);
    pdf.rect(left, top + rowHeight, width, 0.5).fill(colors.border);
    pdf.y = top + rowHeight;
  });
  pdf.y += BLOCK_GAP;
}

/** Draws `[label, amount]` pairs against the right margin, with the last one emphasised. */
export function drawTotals(pdf, totals) {
  const { left, width } = getContentBox(pdf);
  const box = { left: left + width - TOTALS_WIDTH, width: TOTALS_WIDTH };
  const layout = layOutColumns(box, [{ weight: 1 }, { weight: 2.6, align: 'right' }]);
  const lineHeight = 18;
  const emphasisHeight = 31;
  ensureSpace(pdf, totals.length * lineHeight + emphasisHeight);

  let top = pdf.y;
  for (const cells of totals.slice(0, -1)) {
    drawCells(pdf, layout, cells, { color: 'textSecondary' }, top);
    top += lineHeight;
  }
  pdf.roundedRect(box.left, top, box.width, emphasisHeight, 6).fill(colors.primaryTint);
  drawCells(pdf, layout, totals.at(-1), { font: 'bold', size: 12, color: 'primary' }, top + PADDING);
  pdf.y = top + emphasisHeight + BLOCK_GAP;
}
