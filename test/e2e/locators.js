/** Locates the button in `scope` whose whole accessible name is `name`, or matches it when it is a RegExp. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Locates the button in `scope` whose accessible name contains `text`. */
export function getButtonContaining(scope, text) {
  return scope.getByRole('button', { name: text });
}
