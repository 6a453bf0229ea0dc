import escapeHtml from 'escape-html';
import { BRAND_COLORS as colors } from '../domain/brand.js';

function renderParagraph(paragraph) {
  return `<p style="margin:0 0 16px">${escapeHtml(paragraph).replaceAll('\n', '<br>')}</p>`;
}

function renderButton({ label, url }) {
  const style = `display:inline-block;padding:12px 22px;border-radius:12px;background:${colors.accent};color:${colors.onAccent};font-weight:700;text-decoration:none`;
  return `<p style="margin:0 0 16px"><a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a></p>`;
}

/**
 * Returns the `html` and `text` of a mail that the workspace itself sends, such as an invitation.
 * Every argument is plain text. `action` is an optional `{ label, url }` button.
 */
export function renderBrandedMail({ workspace, heading, paragraphs, action, footnotes = [] }) {
  const html = `<div style="background:${colors.page};padding:24px 12px;font:15px/1.5 system-ui,sans-serif;color:${colors.text}">
<div style="max-width:560px;margin:auto;background:${colors.card};border:1px solid ${colors.border};border-radius:16px;overflow:hidden">
<div style="background:${colors.primary};color:${colors.onPrimary};border-bottom:3px solid ${colors.accent};padding:16px 24px;font-size:17px;font-weight:700">${escapeHtml(workspace.name)}</div>
<div style="padding:24px 24px 8px">
<h1 style="margin:0 0 16px;font-size:20px">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
${action ? renderButton(action) : ''}
<div style="font-size:13px;color:${colors.textMuted}">${footnotes.map(renderParagraph).join('\n')}</div>
</div></div></div>`;
  const actionLines = action ? [`${action.label}: ${action.url}`] : [];
  return { html, text: [heading, ...paragraphs, ...actionLines, ...footnotes].join('\n\n') };
}
