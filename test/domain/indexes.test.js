import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { defineQuery } from '../../backend/domain/queries/defineQuery.js';
import { buildIndexes, deriveIndex } from '../../dev/indexes/buildIndexes.js';

const buildQuery = defineQuery({ permission: null, build: (parts) => ({ collection: 'tickets', ...parts }) });

test('firestore.indexes.json matches the query catalogue (run "npm run indexes")', async () => {
  const committed = JSON.parse(
    await readFile(new URL('../../firestore.indexes.json', import.meta.url), 'utf8'),
  );
  assert.deepEqual(committed, await buildIndexes());
});

test('equality filters alone need no composite index', () => {
  const where = [
    ['status', '==', 'open'],
    ['clientId', '==', 'c'],
  ];
  assert.equal(deriveIndex(buildQuery({ where })), null);
});

test('an index lists equality fields, then the order, then summed fields', () => {
  const query = buildQuery({
    where: [
      ['date', '>=', '2027-01-01'],
      ['tagIds', 'array-contains', 't'],
    ],
    sum: ['minutes'],
  });
  assert.deepEqual(deriveIndex(query).fields, [
    { fieldPath: 'tagIds', arrayConfig: 'CONTAINS' },
    { fieldPath: 'date', order: 'ASCENDING' },
    { fieldPath: 'minutes', order: 'ASCENDING' },
  ]);
});
