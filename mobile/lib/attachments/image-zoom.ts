import type { Attachment } from '@paraph/api-schema';

const MAX_SCALE = 5;
/** Android crashes when it draws a bitmap above 100 MB, and a pixel takes 4 bytes. */
const MAX_BITMAP_PIXEL_COUNT = 25_000_000;

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

interface Size {
  width: number;
  height: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** An image of unknown size counts as too large. */
export function canDecodeAtFullSize({ width, height }: Pick<Attachment, 'width' | 'height'>): boolean {
  return width !== null && height !== null && width * height <= MAX_BITMAP_PIXEL_COUNT;
}

/** Multiplies the scale by `factor`, and keeps the part of the image under `focalPoint` where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: { x: number; y: number }, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return { scale, x: focalX + (zoom.x - focalX) * ratio, y: focalY + (zoom.y - focalY) * ratio };
}

/** Limits the offset so that no edge of the image moves inside the viewport. */
export function constrainZoom({ scale, x, y }: Zoom, viewport: Size, aspectRatio: number): Zoom {
  'worklet';
  const imageWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(imageWidth - viewport.width, 0) / 2;
  const maxY = Math.max(imageWidth / aspectRatio - viewport.height, 0) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
