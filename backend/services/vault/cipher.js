import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { CommandError } from '../../domain/errors.js';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** The ciphertext was altered or moved, or its key has left the ring. */
export class DecryptionError extends CommandError {
  constructor() {
    super('undecryptable', 'This password cannot be decrypted. Ask an admin to check the encryption keys.');
  }
}

function decodeKeys({ activeKeyId, keys = {} }) {
  const keysById = new Map(Object.entries(keys).map(([id, key]) => [id, Buffer.from(String(key), 'base64')]));
  if (!keysById.has(activeKeyId)) {
    throw new Error('Invalid configuration: activeKeyId of VAULT_KEY_RING names none of its keys');
  }
  for (const [keyId, key] of keysById) {
    if (key.length !== KEY_BYTES) {
      throw new Error(
        `Invalid configuration: key ${keyId} of VAULT_KEY_RING is not ${KEY_BYTES} bytes of base64`,
      );
    }
  }
  return keysById;
}

/**
 * Returns the cipher of one workspace. The workspace and entry ids are authenticated data, so a ciphertext
 * that is copied to another entry or workspace does not decrypt.
 */
export function createVaultCipher({ services, workspace }) {
  const keyRing = services.settings.getVaultKeyRing();
  const keysById = decodeKeys(keyRing);
  const { activeKeyId } = keyRing;
  const getAssociatedData = (entryId) => Buffer.from(JSON.stringify([workspace.id, entryId]));

  /** Returns the `vaultSecrets` document for `secrets`, which is `{ secret, totp }`. */
  function encrypt(entryId, secrets) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, keysById.get(activeKeyId), iv).setAAD(
      getAssociatedData(entryId),
    );
    const ciphertext = Buffer.concat([cipher.update(JSON.stringify(secrets)), cipher.final()]);
    return {
      keyId: activeKeyId,
      secretCipher: Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString('base64'),
    };
  }

  function decrypt(entryId, { keyId, secretCipher }) {
    const bytes = Buffer.from(secretCipher, 'base64');
    try {
      const iv = bytes.subarray(0, IV_BYTES);
      const decipher = createDecipheriv(ALGORITHM, keysById.get(keyId), iv, { authTagLength: TAG_BYTES });
      decipher.setAAD(getAssociatedData(entryId)).setAuthTag(bytes.subarray(-TAG_BYTES));
      return JSON.parse(
        Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]),
      );
    } catch {
      // The cause is dropped because a parser's message can quote the plaintext.
      throw new DecryptionError();
    }
  }

  return { activeKeyId, keyIds: [...keysById.keys()], encrypt, decrypt };
}
