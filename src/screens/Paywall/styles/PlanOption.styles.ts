import { createThemedStyles, radius, spacing } from '../../../theme';

export const PLAN_OPTION_HEIGHT = 76;

export const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowPadding,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  // The padding gives up the point that the border gains.
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
  texts: { flex: 1 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: { alignItems: 'flex-end' },
}));
