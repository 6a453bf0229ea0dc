export const DEFAULT_PAGE_SIZE = 30;

/** In `samples`, stands for the id of the member who runs the query. */
export const SAMPLE_MEMBER_ID = 'sample-member';

const RANGE_OPERATORS = ['<', '<=', '>', '>='];

/** Returns the fields that have a range filter, in the order in which Firestore sorts by them. */
export function listRangeFields(where) {
  return where
    .filter(([, operator]) => RANGE_OPERATORS.includes(operator))
    .map(([field]) => field)
    .sort();
}

// Firestore does not document where a summed field goes in an index, so the order is made explicit.
// A document that lacks any summed field is left out of the count and of every sum.
function appendSummedFields({ where, orderBy, sum }) {
  if (sum.length === 0) return orderBy;
  const direction = orderBy.at(-1)?.[1] ?? 'asc';
  const orderedFields = orderBy.map(([field]) => field);
  const fields = new Set([...listRangeFields(where), ...[...sum].sort()]);
  return [
    ...orderBy,
    ...[...fields].filter((field) => !orderedFields.includes(field)).map((field) => [field, direction]),
  ];
}

/**
 * Adds a query to the catalogue and returns its builder.
 *
 * `build(parameters)` returns `{ collection, where: [[field, operator, value]], orderBy: [[field, direction]],
 * limit, sum }`; `sum` lists the fields that an aggregation adds up. `permission` is what a member needs to
 * run it, or `null` for a server-only query. `samples` holds one parameter object per query shape: the
 * composite indexes and the per-role tests derive from them.
 */
export function defineQuery({ permission, samples = [{}], build }) {
  function buildQuery(parameters = {}) {
    const query = { where: [], orderBy: [], limit: DEFAULT_PAGE_SIZE, sum: [], ...build(parameters) };
    return { ...query, orderBy: appendSummedFields(query), permission };
  }
  buildQuery.samples = samples;
  return buildQuery;
}
