import { createThemedStyles, radius } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  radio: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radius.full,
  },
  checked: {
    borderWidth: 7,
    borderColor: colors.primary,
    backgroundColor: colors.onPrimary,
  },
}));
