import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { deriveKey } from './secrets';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

export interface EncryptionScope {
  /** Selects the key that is derived from SECRET_KEY, such as `certificate-authority`. */
  purpose: string;
  /** Authenticated with the value, so a ciphertext that is copied to another row does not decrypt. */
  recordId: string;
}

/** Returns the IV, the authentication tag and the ciphertext as one value for a `bytea` column. */
export function encryptValue(secretKey: string, { purpose, recordId }: EncryptionScope, plaintext: Uint8Array): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey, purpose), iv).setAAD(Buffer.from(recordId));
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptValue(secretKey: string, { purpose, recordId }: EncryptionScope, value: Buffer): Buffer {
  const iv = value.subarray(0, IV_BYTES);
  const authTag = value.subarray(IV_BYTES, IV_BYTES + AUTH_TAG_BYTES);
  const ciphertext = value.subarray(IV_BYTES + AUTH_TAG_BYTES);
  try {
    const decipher = createDecipheriv(ALGORITHM, deriveKey(secretKey, purpose), iv, { authTagLength: AUTH_TAG_BYTES });
    decipher.setAAD(Buffer.from(recordId)).setAuthTag(authTag);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  } catch (cause) {
    throw new Error(`purpose ${purpose}, recordId ${recordId}: the value is damaged or SECRET_KEY changed`, { cause });
  }
}
