import { readMail } from '../../backend/services/mailReader/readMail.js';
import { processMailFiles } from './mailFiles.js';

function formatMail(mail) {
  return JSON.stringify({
    ...mail,
    from: mail.from?.address ?? null,
    attachments: mail.attachments.map(({ fileName }) => fileName),
  });
}

await processMailFiles('mail:read', async (bytes) => formatMail(await readMail(bytes)));
