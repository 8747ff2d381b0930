import { expect, it } from 'vitest';

import { canDecodeAtFullSize, constrainZoom, INITIAL_ZOOM, scaleZoom } from '../image-zoom';

const VIEWPORT = { width: 400, height: 800 };

it('keeps the focal point in position', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 100, y: 400 }, VIEWPORT)).toEqual({ scale: 2, x: 100, y: 0 });
});

it('limits the scale to 5', () => {
  expect(scaleZoom(INITIAL_ZOOM, 9, { x: 200, y: 400 }, VIEWPORT).scale).toBe(5);
});

it('moves a square image only as far as it overflows the viewport', () => {
  expect(constrainZoom({ scale: 2, x: 500, y: 500 }, VIEWPORT, 1)).toEqual({ scale: 2, x: 200, y: 0 });
});

it.each([
  { width: 5712, height: 4284, expected: true },
  { width: 8160, height: 6120, expected: false },
  { width: null, height: null, expected: false },
])('canDecodeAtFullSize is $expected for $width × $height pixels', ({ expected, ...size }) => {
  expect(canDecodeAtFullSize(size)).toBe(expected);
});
