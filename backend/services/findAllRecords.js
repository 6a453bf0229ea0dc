/** Returns every match of `query`, reading `query.limit` records at a time. */
export async function findAllRecords(store, query, { select } = {}) {
  const records = [];
  let page;
  do {
    page = await store.find(query, { select, after: records.at(-1) });
    records.push(...page);
  } while (page.length === query.limit);
  return records;
}
