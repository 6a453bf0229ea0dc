export const DEFAULT_PAGE_SIZE = 30;

/** In `samples`, stands for the id of the member who runs the query. */
export const SAMPLE_MEMBER_ID = 'sample-member';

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
    return { where: [], orderBy: [], limit: DEFAULT_PAGE_SIZE, sum: [], ...build(parameters), permission };
  }
  buildQuery.samples = samples;
  return buildQuery;
}
