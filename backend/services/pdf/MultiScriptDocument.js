import PdfDocument from 'pdfkit';
import { needsFallbackFont } from '../../domain/pdfText.js';
import { createFontStack } from './fonts.js';
import { layOutParagraph, splitIntoGraphemes } from './textLayout.js';

const OFFSET_RATIOS_BY_ALIGNMENT = { left: 0, center: 0.5, right: 1 };

/**
 * pdfkit draws a text in one font, from left to right. This subclass lays out any text that needs fallback
 * fonts itself, and supports the options `width`, `height`, `align`, `lineGap` and `ellipsis` for it.
 */
export class MultiScriptDocument extends PdfDocument {
  /** True once a character without a glyph in any font has been drawn. */
  hasUnprintableText = false;

  #fontStacks = { regular: createFontStack('regular'), bold: createFontStack('bold') };
  #fontStack;
  #textColor;

  /** `font` is `regular` or `bold`. */
  setTextStyle({ font, size, color }) {
    this.#fontStack = this.#fontStacks[font];
    this.#textColor = color;
    return this.font(this.#fontStack.baseFont).fontSize(size).fillColor(color);
  }

  canDrawText(text) {
    if (!needsFallbackFont(text)) return true;
    return splitIntoGraphemes(text.normalize(), this.#fontStack).graphemes.every(({ font }) => font);
  }

  heightOfString(text, options) {
    if (!needsFallbackFont(text)) return super.heightOfString(text, options);
    return this.#layOutLines(text, options).length * this.#getLineHeight(options);
  }

  text(text, left, top, options) {
    if (!needsFallbackFont(text)) return super.text(text, left, top, options);
    const { height = Infinity } = options;
    const lineHeight = this.#getLineHeight(options);
    const maxLineCount = Math.max(1, Math.floor(height / lineHeight));

    this.y = top;
    for (const { runs, offset } of this.#layOutLines(text, options).slice(0, maxLineCount)) {
      if (height === Infinity && this.y + lineHeight > this.page.maxY()) {
        this.addPage().fillColor(this.#textColor);
      }
      const lineTop = this.y;
      this.#drawRuns(runs, left + offset, lineTop);
      this.y = lineTop + lineHeight;
    }
    return this;
  }

  #getLineHeight({ lineGap = 0 }) {
    return this.currentLineHeight(true) + lineGap;
  }

  #runWithFont(font, callback) {
    this.font(font ?? this.#fontStack.baseFont);
    const result = callback();
    this.font(this.#fontStack.baseFont);
    return result;
  }

  #layOutLines(text, { width, align, ellipsis, features }) {
    const fontStack = this.#fontStack;
    const getFeatures = (run) => (run.font === fontStack.baseFont ? features : undefined);
    const measureRun = (run) =>
      this.#runWithFont(run.font, () => this.widthOfString(run.text, { features: getFeatures(run) }));

    const paragraphs = text.normalize().replace(/\n$/, '').split('\n');
    return paragraphs.flatMap((paragraph) => {
      const { lines, isRightToLeft } = layOutParagraph(paragraph, { width, ellipsis, fontStack, measureRun });
      const defaultAlignment = isRightToLeft && !ellipsis ? 'right' : 'left';
      const offsetRatio = OFFSET_RATIOS_BY_ALIGNMENT[align ?? defaultAlignment];
      return lines.map((line) => {
        const runs = line.map((run) => ({ ...run, width: measureRun(run), features: getFeatures(run) }));
        return { runs, offset: offsetRatio * runs.reduce((freeWidth, run) => freeWidth - run.width, width) };
      });
    });
  }

  #drawRuns(runs, left, top) {
    const { ascent, descent } = this.#fontStack.baseFont;
    const baseline = top + (this.currentLineHeight() * ascent) / (ascent - descent);
    let runLeft = left;
    for (const { text, font, width, features } of runs) {
      this.hasUnprintableText ||= !font;
      const options = { features, lineBreak: false, baseline: 'alphabetic' };
      this.#runWithFont(font, () => super.text(text, runLeft, baseline, options));
      runLeft += width;
    }
  }
}
