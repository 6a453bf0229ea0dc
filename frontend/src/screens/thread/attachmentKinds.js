// The first kind whose `pattern` matches "MIME fileName" applies. Scanners often send a generic MIME type.
const ATTACHMENT_KINDS = [
  {
    pattern: /^image\/(png|jpe?g|gif|webp|heic|bmp) |\.(png|jpe?g)$/i,
    icon: 'image',
    tone: 'purple',
    viewer: 'image',
  },
  { pattern: /^application\/pdf |\.pdf$/i, icon: 'document-text', tone: 'red', viewer: 'pdf' },
  { pattern: /^message\//i, icon: 'mail', tone: 'blue' },
  { pattern: /\.(csv|xlsx?|ods)$/i, icon: 'grid', tone: 'green' },
  { pattern: /\.(zip|7z|rar|gz)$/i, icon: 'archive', tone: 'amber' },
  { pattern: /^/, icon: 'document', tone: 'blue' },
];

/** Returns the `icon`, the `tone` and, when the app can show the file itself, the `viewer` of an attachment. */
export function getAttachmentKind({ mime, fileName }) {
  return ATTACHMENT_KINDS.find(({ pattern }) => pattern.test(`${mime} ${fileName}`));
}
