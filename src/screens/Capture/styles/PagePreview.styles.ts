import { createThemedStyles, spacing } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    position: 'absolute',
    inset: 0,
    gap: spacing.xs,
    paddingTop: spacing.rowPadding,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
  },
  image: { flex: 1 },
}));
