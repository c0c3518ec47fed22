import type { ViewStyle } from 'react-native';

import type { PixelBox } from '../../api/types';
import { createThemedStyles, radius, spacing } from '../../theme';
import { getGlyphSize } from '../../utils/pageTransform';

// Padding, border and radius apply to text of this size, and scale with the text.
const REFERENCE_GLYPH_SIZE = 24;
const BORDER_WIDTH = 1.5;

export function getHighlightFrame(box: PixelBox): ViewStyle {
  const scale = getGlyphSize(box) / REFERENCE_GLYPH_SIZE;
  const padding = spacing.xs * scale;
  return {
    left: box.x - padding,
    top: box.y - padding,
    width: box.width + 2 * padding,
    height: box.height + 2 * padding,
    borderWidth: BORDER_WIDTH * scale,
    borderRadius: radius.sm * scale,
  };
}

export const useStyles = createThemedStyles(({ colors }) => ({
  highlight: {
    position: 'absolute',
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlight,
  },
}));
