import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One key for the lifetime of a form, so that submitting again after a lost response creates no second record. */
export function useIdempotencyKey(): string {
  const [idempotencyKey] = useState(() => randomUUID());
  return idempotencyKey;
}
