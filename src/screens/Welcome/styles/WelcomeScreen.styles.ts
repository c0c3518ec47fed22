import { createThemedStyles, spacing } from '../../../theme';

/** On a shorter window, the drawn letter would push the sign-in buttons out of view. */
export const MIN_HEIGHT_WITH_LETTER = 740;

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
  appleButton: { backgroundColor: colors.appleButton },
  disclaimer: { marginTop: spacing.sm, paddingHorizontal: spacing.sm },
}));
