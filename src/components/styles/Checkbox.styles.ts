import { createThemedStyles } from '../../theme';

const CORNER_RADIUS = 6;

export const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: CORNER_RADIUS,
  },
  visible: { opacity: 1 },
  hidden: { opacity: 0 },
}));
