import {
  artworkColors,
  createThemedStyles,
  radius,
  spacing,
} from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: 52,
    height: 74,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
  compact: { width: 40, height: 56 },
  image: { position: 'absolute', inset: 0 },
  badge: {
    position: 'absolute',
    left: spacing.xxs,
    bottom: spacing.xxs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.sm,
    backgroundColor: artworkColors.ink,
  },
}));
