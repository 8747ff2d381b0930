import { MINUTE_MS } from '#infrastructure/clock';
import { defineFileOperation } from '#infrastructure/file-processing/file-operation';

export const compareTextsOperation = defineFileOperation({
  name: 'compareTexts',
  queue: 'background',
  maxCpuTimeMs: MINUTE_MS,
  async loadHandler() {
    const { compareTexts } = await import('./compare-texts');
    return async ({ previousText, text }: { previousText: string; text: string }) => compareTexts(previousText, text);
  },
});

export const buildSearchVectorOperation = defineFileOperation({
  name: 'buildSearchVector',
  queue: 'background',
  maxCpuTimeMs: MINUTE_MS,
  async loadHandler() {
    const { buildSearchVector } = await import('#infrastructure/full-text/search-vector');
    return async (text: string) => buildSearchVector(text);
  },
});
