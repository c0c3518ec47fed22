import { createThemedStyles, radius, spacing } from '../../theme';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

export const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { transform: [{ translateX: THUMB_TRAVEL }] },
}));
