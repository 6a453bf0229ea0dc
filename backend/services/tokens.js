import { createHash, randomBytes } from 'node:crypto';

export function createToken() {
  return randomBytes(24).toString('base64url');
}

export function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}
