/**
 * Repeats `processPage(after)`, which returns the records of `query` that it read, until a page is not full.
 * `after` is the previous page's last record. A caller whose writes remove records from `query` ignores it.
 */
export async function processPages(query, processPage) {
  let page = [];
  do {
    page = await processPage(page.at(-1));
  } while (page.length === query.limit);
}

/** Returns every match of `query`, reading `query.limit` records at a time. */
export async function findAllRecords(store, query, { select } = {}) {
  const records = [];
  await processPages(query, async (after) => {
    const page = await store.find(query, { select, after });
    records.push(...page);
    return page;
  });
  return records;
}

/** Returns one page of a `query` in id order, for the app to page through. `nextAfterId` is `null` at the end. */
export async function findPageAfterId(store, query, { afterId, select }) {
  const records = await store.find(query, { select, after: afterId && { id: afterId } });
  return { records, nextAfterId: records.length === query.limit ? records.at(-1).id : null };
}
