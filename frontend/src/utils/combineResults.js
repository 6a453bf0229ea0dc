/** Returns one result of useQuery that has `records` and pages both `first` and `second`. */
export function combineResults(first, second, records) {
  function loadMore() {
    first.loadMore();
    second.loadMore();
  }

  return {
    ...first,
    records,
    status: first.status === 'ready' ? second.status : first.status,
    hasMore: first.hasMore || second.hasMore,
    loadMore,
  };
}
