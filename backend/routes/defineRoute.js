/**
 * Binds a command to the permission it needs and to `controller(context, input)`.
 * `hasSecretResult` skips the receipt, so the result is never stored and a repeat runs again.
 */
export function defineRoute(command, permission, controller, { hasSecretResult = false } = {}) {
  return { command, permission, controller, hasSecretResult };
}
