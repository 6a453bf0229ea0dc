import { BRAND_COLORS as colors } from '../../domain/brand.js';
import { drawHeading, drawParagraph } from '../pdf/blocks.js';
import { ensureSpace, getContentBox, setTextStyle } from '../pdf/document.js';

// Like the blocks of the PDF layout, each chart starts at `pdf.y` and leaves `pdf.y` below itself.

const GAP = 10;
const HEADING_HEIGHT = 34;
const TILES_PER_ROW = 3;
const TILE_HEIGHT = 68;
const LEGEND_HEIGHT = 14;
const PLOT_HEIGHT = 100;
const LABEL_HEIGHT = 14;
const MAX_COLUMN_WIDTH = 26;
const BAR_ROW_HEIGHT = 22;
const BAR_LABEL_WIDTH = 130;
const BAR_VALUE_WIDTH = 70;
const CAPTION_STYLE = { size: 8, color: 'textSecondary' };

function drawLabel(pdf, text, { left, top, width, align, ...style }) {
  setTextStyle(pdf, style);
  pdf.text(String(text), left, top, { width, align, height: pdf.currentLineHeight(), ellipsis: true });
}

/** Draws `{ label, value, caption }` tiles in a grid. */
export function drawTiles(pdf, tiles) {
  const box = getContentBox(pdf);
  const tileWidth = (box.width + GAP) / TILES_PER_ROW - GAP;
  const gridHeight = Math.ceil(tiles.length / TILES_PER_ROW) * (TILE_HEIGHT + GAP);
  ensureSpace(pdf, gridHeight);
  const gridTop = pdf.y;

  tiles.forEach(({ label, value, caption }, index) => {
    const left = box.left + (index % TILES_PER_ROW) * (tileWidth + GAP);
    const top = gridTop + Math.floor(index / TILES_PER_ROW) * (TILE_HEIGHT + GAP);
    const textBox = { left: left + GAP, width: tileWidth - 2 * GAP };
    pdf.roundedRect(left, top, tileWidth, TILE_HEIGHT, 8).fill(colors.inset);
    drawLabel(pdf, label.toUpperCase(), { ...textBox, ...CAPTION_STYLE, top: top + 10, font: 'bold' });
    drawLabel(pdf, value, { ...textBox, top: top + 22, font: 'bold', size: 20, color: 'primary' });
    drawLabel(pdf, caption, { ...textBox, ...CAPTION_STYLE, top: top + 49 });
  });
  pdf.y = gridTop + gridHeight;
}

function drawLegend(pdf, series) {
  const top = pdf.y;
  series.forEach(({ label, color }, index) => {
    const left = getContentBox(pdf).left + index * 64;
    pdf.roundedRect(left, top + 1, 8, 8, 2).fill(colors[color]);
    drawLabel(pdf, label, { ...CAPTION_STYLE, left: left + 12, top, width: 50 });
  });
  pdf.y = top + LEGEND_HEIGHT;
}

/** Draws a group of columns for each of `labels`. `series` are `{ label, color, values }`. */
export function drawColumnChart(pdf, { title, labels, series, emptyText }) {
  if (series.every(({ values }) => values.every((value) => value === 0))) {
    drawHeading(pdf, title);
    drawParagraph(pdf, emptyText);
    return;
  }
  ensureSpace(pdf, HEADING_HEIGHT + LEGEND_HEIGHT + PLOT_HEIGHT + 2 * LABEL_HEIGHT);
  drawHeading(pdf, title);
  if (series.length > 1) drawLegend(pdf, series);

  const box = getContentBox(pdf);
  const baseline = pdf.y + LABEL_HEIGHT + PLOT_HEIGHT;
  const groupWidth = box.width / labels.length;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, groupWidth / (series.length + 1));
  const maxValue = Math.max(1, ...series.flatMap(({ values }) => values));

  labels.forEach((label, groupIndex) => {
    const groupLeft = box.left + groupIndex * groupWidth;
    series.forEach(({ color, values }, seriesIndex) => {
      const left = groupLeft + groupWidth / 2 + (seriesIndex - series.length / 2) * columnWidth;
      const height = (PLOT_HEIGHT * values[groupIndex]) / maxValue;
      const valueBox = { left: left - GAP, top: baseline - height - 12, width: columnWidth + 2 * GAP };
      if (height > 0) pdf.rect(left + 1, baseline - height, columnWidth - 2, height).fill(colors[color]);
      drawLabel(pdf, values[groupIndex], { ...CAPTION_STYLE, ...valueBox, align: 'center' });
    });
    drawLabel(pdf, label, {
      ...CAPTION_STYLE,
      left: groupLeft,
      top: baseline + 5,
      width: groupWidth,
      align: 'center',
    });
  });
  pdf.rect(box.left, baseline, box.width, 0.75).fill(colors.border);
  pdf.y = baseline + LABEL_HEIGHT + 1.5 * GAP;
}

/** Draws a horizontal bar for each of `rows`, which are `{ label, value, valueText }`. */
export function drawBarChart(pdf, rows) {
  const box = getContentBox(pdf);
  const trackLeft = box.left + BAR_LABEL_WIDTH;
  const trackWidth = box.width - BAR_LABEL_WIDTH - BAR_VALUE_WIDTH;
  const maxValue = Math.max(1, ...rows.map(({ value }) => value));

  for (const { label, value, valueText } of rows) {
    ensureSpace(pdf, BAR_ROW_HEIGHT);
    const top = pdf.y;
    drawLabel(pdf, label, { left: box.left, top, width: BAR_LABEL_WIDTH - GAP });
    pdf.rect(trackLeft, top + 1, trackWidth, 10).fill(colors.inset);
    pdf.rect(trackLeft, top + 1, (trackWidth * value) / maxValue, 10).fill(colors.primary);
    drawLabel(pdf, valueText, {
      left: trackLeft + trackWidth,
      top,
      width: BAR_VALUE_WIDTH,
      align: 'right',
      font: 'bold',
    });
    pdf.y = top + BAR_ROW_HEIGHT;
  }
  pdf.y += GAP;
}
