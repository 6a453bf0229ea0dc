import { writeFile } from 'node:fs/promises';
import { buildIndexes } from '../indexes/buildIndexes.js';

const content = await buildIndexes();
await writeFile(
  new URL('../../firestore.indexes.json', import.meta.url),
  `${JSON.stringify(content, null, 2)}\n`,
);
console.log(`Wrote ${content.indexes.length} composite indexes to firestore.indexes.json.`);
