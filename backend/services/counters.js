const FIRST_NUMBER = 1001;

/** Reserves the next `count` numbers of `sequenceName`, such as `tickets`, and returns the first. */
export async function allocateNumber(store, sequenceName, count = 1) {
  const path = `counters/${sequenceName}`;
  const counter = await store.get(path);
  const number = counter ? counter.lastNumber + 1 : FIRST_NUMBER;
  store.set(path, { lastNumber: number + count - 1 });
  return number;
}
