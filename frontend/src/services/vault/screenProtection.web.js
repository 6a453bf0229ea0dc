/** A page cannot block screenshots, so there is nothing to release. */
export function protectScreen() {
  return undefined;
}
