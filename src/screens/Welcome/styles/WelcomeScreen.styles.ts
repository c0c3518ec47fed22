import { createThemedStyles, spacing } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.md,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowPadding,
  },
  brandName: { flex: 1 },
  guidesLink: { paddingRight: 0 },
  group: { gap: spacing.sm },
  notice: { marginBottom: spacing.sm },
  appleButton: { backgroundColor: colors.appleButton },
  disclaimer: { marginTop: spacing.sm, paddingHorizontal: spacing.sm },
}));
