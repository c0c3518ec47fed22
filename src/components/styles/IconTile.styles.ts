import { createThemedStyles, radius, sizes } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: sizes.compactControl,
    height: sizes.compactControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
