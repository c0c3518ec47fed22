import {
  artworkColors,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: artworkColors.black,
  },
  // Taps pass through to the viewfinder, which focuses on them.
  overlay: {
    flex: 1,
    pointerEvents: 'none',
    gap: spacing.sm,
    paddingTop: spacing.rowPadding,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  hint: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  frame: { flex: 1 },
}));
