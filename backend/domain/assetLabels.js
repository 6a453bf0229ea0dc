const LABEL_LINK_PREFIX = 'rovedesk://label/';
const LABEL_LINK_PATTERN = /^rovedesk:\/\/\/?label\/([^?#]+?)\/?$/i;

/** Matches an upper-case label. It admits no colon and no `..`, so it is never a URL or a relative path. */
export const LABEL_PATTERN = /^(?!.*[./]{2})[A-Z0-9]([A-Z0-9 ._/-]{0,38}[A-Z0-9])?$/;

// A multiple of the label count of both sheet formats, so that only the last file has a partial sheet.
export const LABELS_PER_FILE = 240;
export const LABEL_PAPERS = ['a4', 'letter'];

/** The content of a printed QR code. A phone's own camera app opens it in Rovedesk. */
export function buildLabelLink(label) {
  return LABEL_LINK_PREFIX + encodeURI(label);
}

/** Returns the label in `code`, which is a bare label or a label link in any letter case, or else `null`. */
export function parseLabelCode(code) {
  const text = code.trim();
  const linkedLabel = text.match(LABEL_LINK_PATTERN)?.[1].replaceAll('%20', ' ').replace(/%2f/gi, '/');
  const label = (linkedLabel ?? text).toUpperCase();
  return LABEL_PATTERN.test(label) ? label : null;
}
