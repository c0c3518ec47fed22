import type { CSSAnimationProperties } from 'react-native-reanimated';

import { createThemedStyles, durations, radius, spacing } from '../../../theme';

// The track is as high as the page with the line at its middle, so ±50% reaches both edges.
export const sweepAnimation: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: '-50%' }] },
    to: { transform: [{ translateY: '50%' }] },
  },
  animationDuration: durations.scanLine,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

export const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.rowPadding,
    right: -spacing.rowPadding,
    justifyContent: 'center',
  },
  line: {
    height: 3,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
