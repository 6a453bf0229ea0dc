const FIRST_NUMBER = 1001;

/** Returns the next number of `sequenceName`, such as `tickets`, within the store's transaction. */
export async function allocateNumber(store, sequenceName) {
  const path = `counters/${sequenceName}`;
  const counter = await store.get(path);
  const number = counter ? counter.lastNumber + 1 : FIRST_NUMBER;
  store.set(path, { lastNumber: number });
  return number;
}
