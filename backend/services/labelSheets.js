import { buildLabelLink } from '../domain/assetLabels.js';
import { renderPdf, setTextStyle } from './pdf/document.js';

// In points. `a4` is 3 x 8 labels of 63.5 x 33.9 mm; `letter` is 3 x 10 labels of 2.625 x 1 inch.
const SHEET_FORMATS = {
  a4: { size: 'A4', rowCount: 8, left: 20.5, top: 36.5, width: 180, height: 96.1, columnPitch: 187.1 },
  letter: { size: 'LETTER', rowCount: 10, left: 13.5, top: 36, width: 189, height: 72, columnPitch: 198 },
};
const COLUMN_COUNT = 3;
const QUIET_ZONE_MODULES = 4;
const CODE_SIZE = 72;
const TEXT_BLOCK_HEIGHT = 54;
const RIGHT_PADDING = 8;
const MIN_LABEL_FONT_SIZE = 6;
const MAX_LABEL_FONT_SIZE = 13;

function drawQrCode(pdf, modules, left, top) {
  const moduleSize = CODE_SIZE / (modules.size + 2 * QUIET_ZONE_MODULES);
  pdf.save().translate(left, top).scale(moduleSize).translate(QUIET_ZONE_MODULES, QUIET_ZONE_MODULES);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) pdf.rect(column, row, 1, 1);
    }
  }
  pdf.fill('black').restore();
}

/** Returns the first of `texts` that the fonts of `pdf` can draw whole, or else the empty string. */
function findPrintableText(pdf, texts) {
  return texts.find((text) => text && pdf.canDrawText(text)) ?? '';
}

function drawCaption(pdf, { asset, workspace }, { left, top, width }) {
  // The label is typed in when a code is damaged, so it shrinks and wraps instead of being truncated.
  const labelWidth = setTextStyle(pdf, { font: 'bold', size: MAX_LABEL_FONT_SIZE }).widthOfString(
    asset.label,
  );
  const fittingSize = Math.floor(MAX_LABEL_FONT_SIZE * Math.min(1, width / labelWidth));
  pdf
    .fontSize(Math.max(fittingSize, MIN_LABEL_FONT_SIZE))
    .text(asset.label, left, top, { width, lineGap: -1 });

  const singleLine = { width, height: 11, ellipsis: true, align: 'left' };
  const lines = [
    { texts: [asset.name, asset.model, asset.serial], offset: 19, style: { size: 8 } },
    { texts: [asset.clientName], offset: 30, style: { size: 7, color: 'textSecondary' } },
    { texts: [workspace.name], offset: 45, style: { font: 'bold', size: 7, color: 'primary' } },
  ];
  for (const { texts, offset, style } of lines) {
    setTextStyle(pdf, style).text(findPrintableText(pdf, texts), left, top + offset, singleLine);
  }
}

/** Returns a PDF, as a Buffer, with one QR label per asset on label sheets of the format `paper`. */
export async function renderLabelSheets({ workspace, assets, paper }) {
  const { create: createQrCode } = await import('qrcode');
  const format = SHEET_FORMATS[paper];
  const labelsPerSheet = COLUMN_COUNT * format.rowCount;

  return renderPdf({ title: 'Asset labels', size: format.size, margin: 0 }, (pdf) => {
    assets.forEach((asset, index) => {
      const cellIndex = index % labelsPerSheet;
      if (index > 0 && cellIndex === 0) pdf.addPage();
      const left = format.left + (cellIndex % COLUMN_COUNT) * format.columnPitch;
      const middle = format.top + (Math.floor(cellIndex / COLUMN_COUNT) + 0.5) * format.height;

      drawQrCode(pdf, createQrCode(buildLabelLink(asset.label)).modules, left, middle - CODE_SIZE / 2);
      const captionBox = {
        left: left + CODE_SIZE,
        top: middle - TEXT_BLOCK_HEIGHT / 2,
        width: format.width - CODE_SIZE - RIGHT_PADDING,
      };
      drawCaption(pdf, { asset, workspace }, captionBox);
    });
  });
}
