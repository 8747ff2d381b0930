import { SIGNATURE_PAD_HEIGHT, SIGNATURE_PAD_WIDTH, type SignatureStroke } from '@paraph/api-schema';

/** In pad coordinates. Closer points add size to the request and nothing to the shape. */
const MIN_POINT_DISTANCE = 3;

/** `touch` and `padWidth` are in screen points. A touch outside the pad is moved to its edge. */
export function extendStroke(
  stroke: SignatureStroke,
  touch: { x: number; y: number },
  padWidth: number,
): SignatureStroke {
  const scale = SIGNATURE_PAD_WIDTH / padWidth;
  const x = clampCoordinate(touch.x * scale, SIGNATURE_PAD_WIDTH);
  const y = clampCoordinate(touch.y * scale, SIGNATURE_PAD_HEIGHT);

  const lastPoint = stroke.at(-1);
  if (lastPoint && Math.hypot(x - lastPoint[0], y - lastPoint[1]) < MIN_POINT_DISTANCE) return stroke;
  return [...stroke, [x, y]];
}

function clampCoordinate(value: number, maxValue: number): number {
  return Math.round(Math.min(Math.max(value, 0), maxValue));
}
