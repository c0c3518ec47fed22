// Geometry of a page image inside a viewport. Functions marked as worklets also
// run on the UI thread, during gestures.
import type { PixelBox } from '../api/types';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Maps page pixels to viewport points: `point = pixel * scale + (x, y)`. */
export interface PageTransform extends Point {
  scale: number;
}

/** Returns the largest scale at which `content` fits inside `viewport` less `margin` on each side. */
export function getFitScale(content: Size, viewport: Size, margin = 0): number {
  'worklet';
  return Math.min(
    (viewport.width - 2 * margin) / content.width,
    (viewport.height - 2 * margin) / content.height,
  );
}

/** Returns the character size of a horizontal or vertical line of text, in page pixels. */
export function getGlyphSize(box: PixelBox): number {
  return Math.max(1, Math.min(box.width, box.height));
}

function clampOffset(
  offset: number,
  contentLength: number,
  viewportLength: number,
): number {
  'worklet';
  const freeLength = viewportLength - contentLength;
  return freeLength >= 0
    ? freeLength / 2
    : Math.min(0, Math.max(freeLength, offset));
}

/** On each axis, centers a page that fits and leaves no gap beside one that overflows. */
export function clampTransform(
  { scale, x, y }: PageTransform,
  page: Size,
  viewport: Size,
): PageTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x, page.width * scale, viewport.width),
    y: clampOffset(y, page.height * scale, viewport.height),
  };
}

/** Sets `scale` and keeps the pixel under `focalPoint` where it is. */
export function scaleAroundPoint(
  transform: PageTransform,
  scale: number,
  focalPoint: Point,
): PageTransform {
  'worklet';
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - transform.x) * ratio,
    y: focalPoint.y - (focalPoint.y - transform.y) * ratio,
  };
}

/** Puts `box` as near to the center of `viewport` as the edges of `page` allow. */
export function centerBox(
  box: PixelBox,
  scale: number,
  page: Size,
  viewport: Size,
): PageTransform {
  const x = viewport.width / 2 - (box.x + box.width / 2) * scale;
  const y = viewport.height / 2 - (box.y + box.height / 2) * scale;
  return clampTransform({ scale, x, y }, page, viewport);
}

/** Converts `box` from page pixels to viewport points. */
export function projectBox(
  box: PixelBox,
  { scale, x, y }: PageTransform,
): PixelBox {
  return {
    x: box.x * scale + x,
    y: box.y * scale + y,
    width: box.width * scale,
    height: box.height * scale,
  };
}
