import { createThemedStyles, spacing } from '../../../theme';

const DIVIDER_WIDTH = 1;
const COUNT_INSET = DIVIDER_WIDTH + spacing.rowPadding;

export const useStyles = createThemedStyles(({ colors }) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: spacing.rowPadding,
    columnGap: spacing.xs + COUNT_INSET,
    margin: spacing.md,
    overflow: 'hidden',
  },
  total: { maxWidth: '100%' },
  totalLabel: { marginBottom: spacing.xs },
  // When the counts wrap below the total, the negative margin clips their first divider.
  counts: {
    flexDirection: 'row',
    gap: spacing.rowPadding,
    marginLeft: -COUNT_INSET,
  },
  count: {
    gap: spacing.xxs,
    paddingLeft: spacing.rowPadding,
    borderLeftWidth: DIVIDER_WIDTH,
    borderLeftColor: colors.border,
  },
}));
