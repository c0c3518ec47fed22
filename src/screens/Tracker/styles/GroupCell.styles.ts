import { createThemedStyles, radius, sizes, spacing } from '../../../theme';

/** Aligns the divider with the row's text. */
export const DIVIDER_INSET =
  spacing.md + sizes.compactControl + spacing.rowPadding;

export const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
