import { INVALID_TOTP_MESSAGE } from '../../domain/commands/vault.js';
import { CommandError } from '../../domain/errors.js';

const MAX_DIGIT_COUNT = 10;

/** Returns the generator for `setup`, which is a base32 key or an otpauth link. Throws for anything else. */
export async function parseTotp(setup) {
  const { TOTP, URI } = await import('otpauth');
  const invalidError = new CommandError('invalid', INVALID_TOTP_MESSAGE, 'totp');
  let generator;
  try {
    generator = /^otpauth:/i.test(setup)
      ? URI.parse(setup)
      : new TOTP({ secret: setup.replace(/[ -]/g, '') });
  } catch {
    // The library's message can quote part of the key.
    throw invalidError;
  }
  if (generator.digits > MAX_DIGIT_COUNT) throw invalidError;
  return generator;
}

/** Returns the one-time code at `now` as `value`, and the `nextValue` that replaces it after `validForMs`. */
export async function generateTotpCodes(setup, now) {
  const generator = await parseTotp(setup);
  const validForMs = generator.remaining({ timestamp: now });
  return {
    value: generator.generate({ timestamp: now }),
    nextValue: generator.generate({ timestamp: now + validForMs }),
    validForMs,
  };
}
