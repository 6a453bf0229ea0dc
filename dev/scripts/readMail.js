import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { InvalidMailError, readMail } from '../../backend/services/mailReader/readMail.js';

const FILE_ERROR_MESSAGES = { ENOENT: 'No such file', EISDIR: 'Is a directory', EACCES: 'Permission denied' };

function formatMail(mail) {
  return JSON.stringify({
    ...mail,
    from: mail.from?.address ?? null,
    attachments: mail.attachments.map(({ fileName }) => fileName),
  });
}

const filePaths = process.argv.slice(2);
// npm runs scripts from the package root and records the caller's directory in INIT_CWD.
const baseDirectory = process.env.INIT_CWD ?? process.cwd();

if (filePaths.length === 0) {
  console.error('Usage: npm run mail:read -- FILE...');
  process.exitCode = 2;
}

for (const filePath of filePaths) {
  try {
    console.log(formatMail(await readMail(await readFile(path.resolve(baseDirectory, filePath)))));
  } catch (error) {
    if (!(error instanceof InvalidMailError) && !error.syscall) throw error;
    console.error(`${filePath}: ${FILE_ERROR_MESSAGES[error.code] ?? error.message}`);
    process.exitCode = 1;
  }
}
