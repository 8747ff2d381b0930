import { MINUTE_MS } from '#infrastructure/clock';
import { defineFileOperation } from '#infrastructure/file-processing/file-operation';

export const buildCalendarSnapshotOperation = defineFileOperation({
  name: 'buildCalendarSnapshot',
  queue: 'background',
  maxCpuTimeMs: MINUTE_MS,
  loadHandler: async () => (await import('./build-snapshot')).buildSnapshot,
});
