import { MAX_WAVEFORM_LEVEL } from '@paraph/api-schema';

/** A quiet room measures about this many decibels below full scale. */
const SILENCE_DECIBELS = -50;
const WAVEFORM_LENGTH = 40;

/** Maps dBFS to a level from 0 to 1. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
}

/** Returns `length` values, each the mean of its share of `values`; peaks would make a long clip look flat. */
export function resampleValues(values: number[], length: number): number[] {
  return Array.from({ length }, (_, index) => {
    const startIndex = Math.floor((index * values.length) / length);
    const endIndex = Math.max(Math.floor(((index + 1) * values.length) / length), startIndex + 1);
    const sum = values.slice(startIndex, endIndex).reduce((total, value) => total + value, 0);
    return sum / (endIndex - startIndex);
  });
}

/** Scales the loudest part to `MAX_WAVEFORM_LEVEL`, so a quiet speaker's clip has a visible shape too. */
export function createWaveform(levels: number[]): number[] {
  const meanLevels = resampleValues(levels, WAVEFORM_LENGTH);
  const maxLevel = Math.max(...meanLevels) || 1;
  return meanLevels.map((level) => Math.round((level / maxLevel) * MAX_WAVEFORM_LEVEL));
}
