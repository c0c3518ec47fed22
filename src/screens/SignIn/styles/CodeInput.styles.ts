import { createThemedStyles, spacing } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  caret: { width: 2, height: 22, backgroundColor: colors.primary },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
  },
}));
