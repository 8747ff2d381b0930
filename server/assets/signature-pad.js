/** @typedef {[number, number][]} Stroke */

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
/** In view box units. Closer points add size to the request and nothing to the shape. */
const MIN_POINT_DISTANCE = 3;

/** Records what a finger, pen or mouse draws on an SVG element, in the integer coordinates of its view box. */
export class SignaturePad {
  /** @param {SVGSVGElement} element */
  constructor(element) {
    this.element = element;
    /** @type {Stroke[]} */
    this.strokes = [];

    element.addEventListener('pointerdown', (event) => {
      if (!event.isPrimary || event.button !== 0) return;
      element.setPointerCapture(event.pointerId);
      element.append(document.createElementNS(SVG_NAMESPACE, 'polyline'));
      this.strokes.push([]);
      this.addPoint(event);
    });
    element.addEventListener('pointermove', (event) => {
      if (event.isPrimary && element.hasPointerCapture(event.pointerId)) this.addPoint(event);
    });
  }

  clearStrokes() {
    this.strokes = [];
    this.element.replaceChildren();
  }

  /** @param {PointerEvent} event */
  addPoint(event) {
    const bounds = this.element.getBoundingClientRect();
    const viewBox = this.element.viewBox.baseVal;
    const x = scaleCoordinate((event.clientX - bounds.left) / bounds.width, viewBox.width);
    const y = scaleCoordinate((event.clientY - bounds.top) / bounds.height, viewBox.height);

    const stroke = this.strokes.at(-1) ?? [];
    const lastPoint = stroke.at(-1);
    if (lastPoint && Math.hypot(x - lastPoint[0], y - lastPoint[1]) < MIN_POINT_DISTANCE) return;
    stroke.push([x, y]);
    // The last point is repeated, so that a single tap draws a dot.
    this.element.lastElementChild?.setAttribute('points', [...stroke, [x, y]].join(' '));
  }
}

/**
 * @param {number} ratio
 * @param {number} length
 */
function scaleCoordinate(ratio, length) {
  return Math.round(Math.min(Math.max(ratio, 0), 1) * length);
}
