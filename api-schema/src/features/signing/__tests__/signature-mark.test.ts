import { describe, expect, it } from 'vitest';

import { buildSignaturePath, signatureMarkSchema, type SignaturePoint } from '../signature-mark';

const createPoint = (x: number, y: number): SignaturePoint => [x, y];

describe('buildSignaturePath', () => {
  it('curves between the midpoints of a stroke', () => {
    const stroke = [createPoint(0, 0), createPoint(10, 20), createPoint(30, 20)];

    expect(buildSignaturePath([stroke])).toBe('M0 0L5 10Q10 20 20 20Q30 20 30 20');
  });

  it('draws a single point as a dot', () => {
    expect(buildSignaturePath([[createPoint(4, 5)]])).toBe('M4 5L4 5');
  });
});

describe('signatureMarkSchema', () => {
  it.each([
    ['an empty pad', { type: 'drawn', strokes: [] }],
    ['an accidental tap', { type: 'drawn', strokes: [[createPoint(10, 10), createPoint(12, 11)]] }],
    ['a point outside the pad', { type: 'drawn', strokes: [[createPoint(0, 0), createPoint(1001, 0)]] }],
    ['a blank name', { type: 'typed', text: ' ' }],
  ])('rejects %s', (_description, mark) => {
    expect(signatureMarkSchema.safeParse(mark).success).toBe(false);
  });
});
