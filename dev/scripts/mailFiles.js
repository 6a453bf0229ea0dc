import { readFile } from 'node:fs/promises';
import path from 'node:path';

const FILE_ERROR_MESSAGES = { ENOENT: 'No such file', EISDIR: 'Is a directory', EACCES: 'Permission denied' };

/** Prints `processMail(bytes, filePath)` for each file argument. A failure is reported and sets the exit code. */
export async function processMailFiles(scriptName, processMail) {
  const filePaths = process.argv.slice(2);
  // npm runs scripts from the package root and records the caller's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();

  if (filePaths.length === 0) {
    console.error(`Usage: npm run ${scriptName} -- FILE...`);
    process.exitCode = 2;
  }

  for (const filePath of filePaths) {
    try {
      console.log(await processMail(await readFile(path.resolve(baseDirectory, filePath)), filePath));
    } catch (error) {
      console.error(`${filePath}: ${FILE_ERROR_MESSAGES[error.code] ?? error.message}`);
      process.exitCode = 1;
    }
  }
}
