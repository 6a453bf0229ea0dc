/** A final rejection of a command. `message` is shown to the user; `field` is the input path it concerns. */
export class CommandError extends Error {
  constructor(code, message, field = null) {
    super(message);
    this.name = 'CommandError';
    this.code = code;
    this.field = field;
  }
}

export function createForbiddenError() {
  return new CommandError('forbidden', 'Not available for your role');
}
