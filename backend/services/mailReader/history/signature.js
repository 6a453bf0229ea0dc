import { FOOTER_START, SIGN_OFF } from './vocabulary.js';

/** Returns the lower-case first name, full name and initials with which `from` may sign. */
export function getSenderNames(from) {
  const orderedName = (from?.name ?? '').toLowerCase().split(',').reverse().join(' ');
  const words = orderedName.match(/\p{L}+/gu) ?? [];
  const initials = words.map(([initial]) => initial).join('');
  return new Set(words.length > 1 ? [words[0], words.join(' '), initials] : words);
}

function isFooterStart({ text, runs }) {
  return text === '--' || FOOTER_START.test(text) || Boolean(runs[0]?.isSignature);
}

/** Returns `lines` up to their footer and their last sign-off. An earlier "Thanks!" is content. */
export function removeSignature(lines) {
  const footerIndex = lines.findIndex(isFooterStart);
  const messageLines = footerIndex < 0 ? lines : lines.slice(0, footerIndex);
  const signOffIndex = messageLines.findLastIndex(({ text }) => SIGN_OFF.test(text));
  return signOffIndex > 0 ? messageLines.slice(0, signOffIndex) : messageLines;
}

/** Tells whether `lines` start like a signature or footer. */
export function isSignatureBlock(lines, from) {
  const firstLine = lines.find(({ text }) => text);
  if (!firstLine) return false;
  const { text } = firstLine;
  return (
    isFooterStart(firstLine) ||
    SIGN_OFF.test(text) ||
    /^[-_=—*]{2,}$/.test(text) ||
    getSenderNames(from).has(text.toLowerCase())
  );
}
