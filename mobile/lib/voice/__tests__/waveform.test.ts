import { expect, it } from 'vitest';

import { convertDecibelsToLevel, createWaveform, resampleValues } from '../waveform';

it.each([
  [-Infinity, 0],
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])('converts %d dBFS to level %d', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

it('averages values when it shortens them', () => {
  expect(resampleValues([0, 10, 20, 40], 2)).toEqual([5, 30]);
});

it('repeats values when it lengthens them', () => {
  expect(resampleValues([10, 20], 4)).toEqual([10, 10, 20, 20]);
});

it('scales the loudest part of a quiet clip to 100', () => {
  expect(new Set(createWaveform([0.1, 0.2]))).toEqual(new Set([50, 100]));
});

it('gives a silent clip a flat waveform', () => {
  expect(createWaveform([0, 0])).toEqual(Array(40).fill(0));
});
