/** Counts every match of `query`, whatever `query.limit` is. */
export async function countRecords(store, query) {
  return (await store.aggregate(query)).count;
}
