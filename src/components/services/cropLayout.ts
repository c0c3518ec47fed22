import type { PixelBox, SourceRegion } from '../../api/types';
import {
  centerBox,
  getFitScale,
  getGlyphSize,
  type PageTransform,
  type Size,
} from '../../utils/pageTransform';

// All in points.
const HORIZONTAL_TEXT_CROP_HEIGHT = 48;
const VERTICAL_TEXT_CROP_HEIGHT = 144;
const CROP_MARGIN = 8;
const MIN_GLYPH_SIZE = 13;
const MAX_GLYPH_SIZE = 22;

export function getCropHeight(box: PixelBox): number {
  return box.height > 2 * box.width
    ? VERTICAL_TEXT_CROP_HEIGHT
    : HORIZONTAL_TEXT_CROP_HEIGHT;
}

function getBoundingBox(first: PixelBox, second: PixelBox): PixelBox {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

/** Frames the value with its label if both stay legible, and otherwise the value alone. */
export function getCropTransform(
  { box, labelBox }: Pick<SourceRegion, 'box' | 'labelBox'>,
  page: Size,
  viewport: Size,
): PageTransform {
  const glyphSize = getGlyphSize(box);
  const labeledBox = getBoundingBox(box, labelBox ?? box);
  const isLegibleWithLabel =
    glyphSize * getFitScale(labeledBox, viewport, CROP_MARGIN) >=
    MIN_GLYPH_SIZE;
  const framedBox = isLegibleWithLabel ? labeledBox : box;
  const scale = Math.min(
    getFitScale(framedBox, viewport, CROP_MARGIN),
    MAX_GLYPH_SIZE / glyphSize,
  );
  return centerBox(framedBox, scale, page, viewport);
}
