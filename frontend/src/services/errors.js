/**
 * A request that did not succeed. `kind` is `offline` (no response: wait), `fault` (timeout or server error:
 * retry) or `rejected` (the server refused it). Only a rejection has a `message` meant for the user.
 */
export class RequestError extends Error {
  constructor(kind, { code = kind, message = `Request failed: ${kind}`, field = null, cause } = {}) {
    super(message, { cause });
    this.name = 'RequestError';
    this.kind = kind;
    this.code = code;
    this.field = field;
  }
}

/** A write to device storage failed, usually because it is full. */
export class StorageError extends Error {
  constructor(key, cause) {
    super(`Could not write device storage key ${key}`, { cause });
    this.name = 'StorageError';
    this.code = 'storage';
  }
}
