import { createThemedStyles, radius, sizes, spacing } from '../../theme';

const BORDER_WIDTH = 2;

export const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.rowPadding - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceMuted,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  clearButton: { margin: -BORDER_WIDTH },
}));
