import { createThemedStyles, radius, sizes, spacing } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  // The margins discount the invisible part of the touch targets.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: spacing.rowPadding,
    marginBottom: -spacing.xs,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.compactControl,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
  searchTarget: { flexGrow: 1 },
  search: {
    minHeight: sizes.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.rowPadding,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  iconOnly: { justifyContent: 'center' },
}));
