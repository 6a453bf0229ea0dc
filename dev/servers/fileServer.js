import cors from 'cors';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores uploads under `directory`, for the dev MediaStore of both the app and the functions. */
export function createFileServerApp(directory) {
  const app = express().use(cors());
  const getFilePath = (storageKey, name = '') => path.join(directory, storageKey, name);

  app.param('storageKey', (request, response, next, storageKey) =>
    /^[\w-]+$/.test(storageKey) ? next() : response.sendStatus(404),
  );

  app.post('/files', async (request, response) => {
    const storageKey = randomUUID();
    await mkdir(getFilePath(storageKey), { recursive: true });
    await writeFile(getFilePath(storageKey, 'content'), request);
    await writeFile(getFilePath(storageKey, 'metadata.json'), JSON.stringify(request.query));
    response.json({ storageKey });
  });

  app.get('/files/:storageKey', async ({ params: { storageKey } }, response) => {
    try {
      const { fileName, mime } = JSON.parse(await readFile(getFilePath(storageKey, 'metadata.json'), 'utf8'));
      response
        .attachment(fileName)
        .type(mime)
        .sendFile('content', { root: getFilePath(storageKey) });
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      response.sendStatus(404);
    }
  });

  app.delete('/files/:storageKey', async ({ params }, response) => {
    await rm(getFilePath(params.storageKey), { recursive: true, force: true });
    response.sendStatus(204);
  });

  return app;
}
