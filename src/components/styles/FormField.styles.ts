import { createThemedStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: spacing.xxs },
  errorText: { flex: 1 },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  // An overlay, so that the thicker focus border does not shift the content.
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.danger },
}));
