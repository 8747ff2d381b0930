import { MINUTE_MS } from '#infrastructure/clock';
import { defineFileOperation } from '#infrastructure/file-processing/file-operation';

export const parseMailOperation = defineFileOperation({
  name: 'parseMail',
  queue: 'interactive',
  maxCpuTimeMs: MINUTE_MS,
  loadHandler: async () => (await import('./parse-mail')).parseMail,
});

export const summarizeMessagesOperation = defineFileOperation({
  name: 'summarizeMessages',
  queue: 'background',
  maxCpuTimeMs: 3 * MINUTE_MS,
  loadHandler: async () => (await import('./summarize-messages')).summarizeMessages,
});
