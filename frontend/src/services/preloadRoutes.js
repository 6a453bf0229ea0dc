const START_DELAY_MS = 1000;
const INTERVAL_MS = 10;

/**
 * Evaluates the modules of the `routes` context one at a time after launch, so that no tap waits for a
 * screen's first import. Returns a function that cancels the rest.
 */
export function preloadRoutes(routes) {
  const remainingKeys = [...routes.keys()];
  let timeoutId = setTimeout(loadNextRoute, START_DELAY_MS);

  function loadNextRoute() {
    routes(remainingKeys.pop());
    if (remainingKeys.length > 0) timeoutId = setTimeout(loadNextRoute, INTERVAL_MS);
  }

  return () => clearTimeout(timeoutId);
}
