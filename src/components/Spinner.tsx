import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { type ColorToken, useTheme } from '../theme';
import { Icon } from './Icon';

interface SpinnerProps {
  size?: number;
  color?: ColorToken;
}

export function Spinner({
  size = 20,
  color = 'primary',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  if (isMotionReduced) {
    return <Icon name="progress-clock" size={size} color={color} />;
  }
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
