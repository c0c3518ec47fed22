import type { PixelBox } from '../../../api/types';
import {
  centerBox,
  clampTransform,
  getFitScale,
  getGlyphSize,
  type PageTransform,
  type Point,
  scaleAroundPoint,
  type Size,
} from '../../../utils/pageTransform';

// Points per page pixel. Beyond this, a photo shows no more detail.
const MAX_SCALE = 3;
// In points.
const FOCUSED_GLYPH_SIZE = 24;
const FOCUSED_MARGIN = 24;

/** Centers `box` at a readable size, or fits the whole page when `box` is undefined. */
export function getFocusTransform(
  box: PixelBox | undefined,
  page: Size,
  viewport: Size,
): PageTransform {
  const minScale = getFitScale(page, viewport);
  if (box === undefined) {
    return clampTransform({ scale: minScale, x: 0, y: 0 }, page, viewport);
  }
  const scale = Math.min(
    FOCUSED_GLYPH_SIZE / getGlyphSize(box),
    getFitScale(box, viewport, FOCUSED_MARGIN),
    MAX_SCALE,
  );
  return centerBox(box, Math.max(scale, minScale), page, viewport);
}

/** Multiplies the scale by `factor` around `focalPoint`, between the whole page and the maximum. */
export function zoomTransform(
  transform: PageTransform,
  factor: number,
  focalPoint: Point,
  page: Size,
  viewport: Size,
): PageTransform {
  'worklet';
  const scale = Math.max(
    getFitScale(page, viewport),
    Math.min(MAX_SCALE, transform.scale * factor),
  );
  return clampTransform(
    scaleAroundPoint(transform, scale, focalPoint),
    page,
    viewport,
  );
}
