import { describe, expect, it } from 'vitest';

import { decryptValue, encryptValue } from '../encryption';

const SECRET_KEY = '1'.repeat(64);
const scope = { purpose: 'test', recordId: 'record-1' };
const encryptPassword = () => encryptValue(SECRET_KEY, scope, Buffer.from('password'));

describe('encryptValue', () => {
  it('returns a different value for the same plaintext', () => {
    expect(encryptPassword()).not.toEqual(encryptPassword());
  });
});

describe('decryptValue', () => {
  it('returns the plaintext', () => {
    expect(decryptValue(SECRET_KEY, scope, encryptPassword()).toString()).toBe('password');
  });

  it('throws for another SECRET_KEY', () => {
    expect(() => decryptValue('2'.repeat(64), scope, encryptPassword())).toThrow('SECRET_KEY changed');
  });

  it('throws for another recordId', () => {
    const otherScope = { ...scope, recordId: 'record-2' };

    expect(() => decryptValue(SECRET_KEY, otherScope, encryptPassword())).toThrow('recordId record-2');
  });

  it('throws for a truncated value', () => {
    expect(() => decryptValue(SECRET_KEY, scope, encryptPassword().subarray(0, -1))).toThrow('damaged');
  });
});
