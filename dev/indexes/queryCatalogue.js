import { readdir } from 'node:fs/promises';

const QUERIES_URL = new URL('../../backend/domain/queries/', import.meta.url);

/** Returns `{ name, query }` for every sample of every query in the catalogue. */
export async function loadSampleQueries() {
  const fileNames = (await readdir(QUERIES_URL)).sort();
  const modules = await Promise.all(fileNames.map((fileName) => import(new URL(fileName, QUERIES_URL))));
  return modules
    .flatMap(Object.entries)
    .filter(([, buildQuery]) => buildQuery?.samples)
    .flatMap(([name, buildQuery]) =>
      buildQuery.samples.map((sample) => ({ name, query: buildQuery(sample) })),
    );
}
