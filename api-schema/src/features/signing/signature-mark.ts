import { z } from 'zod';

import { createTextSchema } from '../../core/fields';
import { MAX_DISPLAY_NAME_LENGTH } from '../members';

/** A drawn signature uses these coordinates on every device, with the origin at the top left. */
export const SIGNATURE_PAD_WIDTH = 1000;
export const SIGNATURE_PAD_HEIGHT = 400;
const MAX_SIGNATURE_POINTS = 10_000;

const MIN_SIGNATURE_EXTENT = 40;

const pointSchema = z.tuple([z.int().min(0).max(SIGNATURE_PAD_WIDTH), z.int().min(0).max(SIGNATURE_PAD_HEIGHT)]);
export type SignaturePoint = z.infer<typeof pointSchema>;
export type SignatureStroke = SignaturePoint[];

/** Returns false for an empty pad and for an accidental tap. */
function isSignatureDrawn(strokes: SignatureStroke[]): boolean {
  const [firstPoint, ...otherPoints] = strokes.flat();
  if (!firstPoint) return false;
  return otherPoints.some(([x, y]) => Math.hypot(x - firstPoint[0], y - firstPoint[1]) >= MIN_SIGNATURE_EXTENT);
}

export const signatureMarkSchema = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('drawn'),
      strokes: z
        .array(z.array(pointSchema).min(1))
        .refine(isSignatureDrawn, 'Draw your signature.')
        .refine((strokes) => strokes.flat().length <= MAX_SIGNATURE_POINTS, 'Clear and draw a simpler signature.'),
    }),
    z.object({
      type: z.literal('typed'),
      text: createTextSchema(MAX_DISPLAY_NAME_LENGTH)
        .overwrite((text) => text.replace(/\s+/g, ' '))
        .min(1, 'Type your name.'),
    }),
  ],
  'Draw or type your signature.',
);
export type SignatureMark = z.infer<typeof signatureMarkSchema>;

/** Returns SVG path data. Each point is the control point of a curve between two midpoints, which rounds corners. */
export function buildSignaturePath(strokes: SignatureStroke[]): string {
  return strokes.flatMap((stroke) => stroke.map(buildPathSegment)).join('');
}

function buildPathSegment([x, y]: SignaturePoint, index: number, stroke: SignatureStroke): string {
  const [nextX, nextY] = stroke[index + 1] ?? [x, y];
  const midpoint = `${(x + nextX) / 2} ${(y + nextY) / 2}`;
  return index === 0 ? `M${x} ${y}L${midpoint}` : `Q${x} ${y} ${midpoint}`;
}
