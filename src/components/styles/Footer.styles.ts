import { createThemedStyles, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.rowPadding,
    paddingHorizontal: spacing.md,
  },
  filled: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  horizontal: { flexDirection: 'row' },
}));
