import { createThemedStyles, spacing } from '../../../theme';

const CONTROL_SIZE = 24;

/** Starts a divider under the text of a row with a leading checkbox or radio button. */
export const CONTROL_DIVIDER_INSET =
  spacing.md + CONTROL_SIZE + spacing.rowPadding;

export const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.rowPadding,
    paddingHorizontal: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
  step: { alignItems: 'flex-start', paddingVertical: spacing.rowPadding },
  stepTexts: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingTop: 1 },
  installment: {
    minHeight: 56,
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  nextInstallment: { backgroundColor: colors.primarySubtle },
  // The caption wraps first, so the amount stays in its column.
  installmentDate: { flexGrow: 1, flexBasis: 136 },
  installmentTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
