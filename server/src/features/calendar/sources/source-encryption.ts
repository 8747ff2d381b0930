import { decryptValue, encryptValue } from '#infrastructure/encryption';

import type { CalendarSource } from './source';

const purpose = 'calendar-source';

export function encryptSource(secretKey: string, connectionId: string, source: CalendarSource): Buffer {
  return encryptValue(secretKey, { purpose, recordId: connectionId }, Buffer.from(JSON.stringify(source)));
}

export function decryptSource(secretKey: string, connectionId: string, encryptedSource: Buffer): CalendarSource {
  const sourceJson = decryptValue(secretKey, { purpose, recordId: connectionId }, encryptedSource).toString();
  return JSON.parse(sourceJson) as CalendarSource;
}
