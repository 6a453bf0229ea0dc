import { buffer } from 'node:stream/consumers';
import { BRAND_COLORS as colors } from '../../domain/brand.js';

const MARGINS = { top: 88, bottom: 64, left: 48, right: 48 };
const HEADER_HEIGHT = 56;
const PAGE_NUMBER_WIDTH = 90;
const UNPRINTABLE_TEXT_NOTE = 'Boxes stand for characters that this PDF cannot show';

/**
 * Runs `draw(pdf)` on a blank MultiScriptDocument, and returns the file as a Buffer. `options` are
 * pdfkit's, such as `size` and `margins`.
 */
export async function renderPdf({ title, ...options }, draw) {
  const { MultiScriptDocument } = await import('./MultiScriptDocument.js');
  const pdf = new MultiScriptDocument({
    size: 'A4',
    lang: 'en',
    displayTitle: true,
    info: { Title: title, Creator: 'Rovedesk' },
    ...options,
  });
  await draw(setTextStyle(pdf));
  pdf.end();
  return buffer(pdf);
}

/** `font` is `regular` or `bold`, and `color` is a key of BRAND_COLORS. Returns `pdf`. */
export function setTextStyle(pdf, { font = 'regular', size = 10, color = 'text' } = {}) {
  return pdf.setTextStyle({ font, size, color: colors[color] });
}

/** Returns the `left` edge and `width` of the area between the current page's margins. */
export function getContentBox({ page }) {
  return { left: page.margins.left, width: page.width - page.margins.left - page.margins.right };
}

/** Starts a new page unless `height` points fit on the current one. Returns true when it did. */
export function ensureSpace(pdf, height) {
  if (pdf.y + height <= pdf.page.maxY()) return false;
  pdf.addPage();
  return true;
}

function drawPageFrame(pdf, { headerText, footerText, pageLabel }) {
  const { left, width } = getContentBox(pdf);
  const footerTop = pdf.page.height - 40;
  // With a `height`, pdfkit truncates the text instead of adding a page for it.
  const singleLine = { height: 14, ellipsis: true };

  pdf.rect(0, 0, pdf.page.width, HEADER_HEIGHT).fill(colors.primary);
  pdf.rect(0, HEADER_HEIGHT, pdf.page.width, 3).fill(colors.accent);
  setTextStyle(pdf, { font: 'bold', size: 14, color: 'onPrimary' });
  pdf.text(headerText, left, 20, { ...singleLine, width });

  setTextStyle(pdf, { size: 8, color: 'textMuted' });
  pdf.text(footerText, left, footerTop, { ...singleLine, width: width - PAGE_NUMBER_WIDTH });
  pdf.text(pageLabel, left, footerTop, { ...singleLine, width, align: 'right' });
}

/** Like renderPdf, with the workspace's header, the `title` and a page number on every page. */
export function renderBrandedPdf({ workspace, title }, draw) {
  return renderPdf({ title, margins: MARGINS, bufferPages: true }, async (pdf) => {
    await draw(pdf);
    const footerText = pdf.hasUnprintableText ? `${UNPRINTABLE_TEXT_NOTE} · ${title}` : title;
    const { count: pageCount } = pdf.bufferedPageRange();
    for (let index = 0; index < pageCount; index += 1) {
      pdf.switchToPage(index);
      const pageLabel = `Page ${index + 1} of ${pageCount}`;
      drawPageFrame(pdf, { headerText: workspace.name, footerText, pageLabel });
    }
  });
}
