import { createThemedStyles, spacing } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: spacing.rowPadding,
    columnGap: spacing.xs,
    padding: spacing.md,
  },
  total: { maxWidth: '100%' },
  totalLabel: { marginBottom: spacing.xs },
  counts: { flexDirection: 'row', gap: spacing.rowPadding },
  count: {
    gap: spacing.xxs,
    paddingLeft: spacing.rowPadding,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
