import type { PixelBox, SourceRegion } from '../../api/types';
import {
  centerBox,
  getFitScale,
  getGlyphSize,
  type PageTransform,
  type Size,
} from '../../utils/pageTransform';

type RegionBoxes = Pick<SourceRegion, 'box' | 'labelBox'>;

// All in points.
const ONE_LINE_CROP_HEIGHT = 48;
const TWO_LINE_CROP_HEIGHT = 64;
const VERTICAL_TEXT_CROP_HEIGHT = 176;
const CROP_MARGIN = 8;
const MIN_GLYPH_SIZE = 18;
const MAX_GLYPH_SIZE = 26;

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

/** The crop grows for vertical text, and for a label directly above its value. */
export function getCropHeight({ box, labelBox }: RegionBoxes): number {
  if (box.height > 2 * box.width) {
    return VERTICAL_TEXT_CROP_HEIGHT;
  }
  const minScale = MIN_GLYPH_SIZE / getGlyphSize(box);
  const labeledHeight =
    getBoundingBox(box, labelBox ?? box).height * minScale + 2 * CROP_MARGIN;
  return (
    [ONE_LINE_CROP_HEIGHT, TWO_LINE_CROP_HEIGHT].find(
      height => height >= labeledHeight,
    ) ?? ONE_LINE_CROP_HEIGHT
  );
}

/** Frames the value with its label if both stay legible, and otherwise the value alone. */
export function getCropTransform(
  { box, labelBox }: RegionBoxes,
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
