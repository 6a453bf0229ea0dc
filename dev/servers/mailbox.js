import { BRAND_COLORS as colors } from '@rovedesk/backend/domain/brand.js';
import escapeHtml from 'escape-html';
import express from 'express';

const STYLE = `body{margin:0;font:15px/1.5 system-ui,sans-serif;color:${colors.text};background:${colors.page}}
h1{margin:0;padding:16px;font-size:20px;color:${colors.onPrimary};background:${colors.primary};border-bottom:3px solid ${colors.accent}}
main{max-width:760px;margin:auto;padding:16px} small{display:block;color:${colors.textMuted}} a{margin-right:12px;color:${colors.primary}}
details{margin-bottom:10px;padding:14px;background:${colors.card};border:1px solid ${colors.border};border-radius:16px}
summary{cursor:pointer} iframe{width:100%;height:400px;border:0}`;

function renderMail(mail, index, mails) {
  const body = mail.html ?? `<pre style="white-space:pre-wrap">${escapeHtml(mail.text ?? '')}</pre>`;
  const links = mail.attachments.map(
    ({ filename }, fileIndex) => `<a href="/mails/${index}/files/${fileIndex}">${escapeHtml(filename)}</a>`,
  );
  return `<details ${index === mails.length - 1 ? 'open' : ''}>
<summary><b>${escapeHtml(mail.subject ?? '')}</b><small>To ${escapeHtml(mail.recipients.join(', '))} · ${new Date(mail.date).toLocaleString()}</small></summary>
<iframe title="Mail body" loading="lazy" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escapeHtml(`<base target="_blank">${body}`)}"></iframe>
<p>${links.join('')}<a href="/mails/${index}/raw">Raw source</a></p></details>`;
}

/** A page, and `/mails` as JSON, for reading the `mails` that the local SMTP server caught. */
export function createMailboxApp(mails) {
  const app = express();

  app.get('/', (request, response) => {
    const content =
      mails.map(renderMail).reverse().join('') || '<p>No mail yet. Send a reply, then reload.</p>';
    response.send(`<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
<title>Local mailbox</title><style>${STYLE}</style><h1>Local mailbox</h1><main>${content}</main></html>`);
  });
  app.get('/mails', ({ query }, response) => {
    response.json(mails.filter(({ recipients }) => !query.to || recipients.includes(query.to)));
  });
  app.get('/mails/:index/raw', ({ params }, response) => response.type('text').send(mails[params.index].raw));
  app.get('/mails/:index/files/:fileIndex', ({ params }, response) => {
    const { filename, content } = mails[params.index].attachments[params.fileIndex];
    response.attachment(filename).send(Buffer.from(content, 'base64'));
  });

  return app;
}
