import type {
  CSSAnimationProperties,
  CSSTransitionProperties,
} from 'react-native-reanimated';

import { durations } from '../../theme';

export const fadeInAnimation: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durations.fade,
};

export const pulseAnimation: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 1 },
    '50%': { opacity: 0.5 },
    to: { opacity: 1 },
  },
  animationDuration: durations.skeletonPulse,
  animationIterationCount: 'infinite',
};

export const toggleTransition: CSSTransitionProperties = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: durations.toggle,
};
