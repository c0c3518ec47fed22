import { createThemedStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    minHeight: sizes.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  message: { flex: 1 },
}));
