import { createHmac, hash, hkdfSync, randomBytes, randomInt } from 'node:crypto';

const KEY_BYTES = 32;
const TOKEN_BYTES = 32;

/** Derives an independent key for `purpose` from SECRET_KEY. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', Buffer.from(secretKey, 'hex'), '', purpose, KEY_BYTES));
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function generateNumericCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** A short code has too few values for a plain hash, so the hash is keyed and bound to `subject`. */
export function hashNumericCode(secretKey: string, subject: string, code: string): Buffer {
  return createHmac('sha256', deriveKey(secretKey, 'numeric-code')).update(`${subject}:${code}`).digest();
}
