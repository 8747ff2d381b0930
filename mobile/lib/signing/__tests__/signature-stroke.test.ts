import { describe, expect, it } from 'vitest';

import { extendStroke } from '../signature-stroke';

describe('extendStroke', () => {
  it('scales a touch to integer pad coordinates', () => {
    expect(extendStroke([], { x: 175, y: 33.3 }, 350)).toEqual([[500, 95]]);
  });

  it('moves a touch outside the pad to its edge', () => {
    expect(extendStroke([], { x: -20, y: 900 }, 350)).toEqual([[0, 400]]);
  });

  it('skips a point next to the previous one', () => {
    expect(extendStroke([[500, 100]], { x: 501, y: 101 }, 1000)).toEqual([[500, 100]]);
  });
});
