import { createThemedStyles, radius, spacing } from '../../../theme';

const A4_ASPECT_RATIO = 210 / 297;
const MIN_PAGE_HEIGHT = 110;
const MAX_PAGE_HEIGHT = 208;
// The header, texts, list and footer together.
const SURROUNDING_CONTENT_HEIGHT = 560;

/** The page shrinks on a short screen, so the text below it stays visible. */
export function getPageHeight(windowHeight: number): number {
  const availableHeight = windowHeight - SURROUNDING_CONTENT_HEIGHT;
  return Math.min(MAX_PAGE_HEIGHT, Math.max(MIN_PAGE_HEIGHT, availableHeight));
}

export const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    marginTop: spacing.md,
    padding: spacing.md + spacing.xxs,
  },
  page: { aspectRatio: A4_ASPECT_RATIO },
  image: {
    flex: 1,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
