import type { ReactElement, ReactNode } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, useTheme } from '../theme';
import { pulseAnimation } from './styles/animations';

interface SkeletonProps {
  /** Tells screen readers what is loading. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses a layout of SkeletonBlocks as one. */
export function Skeleton({
  label,
  style,
  children,
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[!isMotionReduced && pulseAnimation, style]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width,
  height = 12,
  borderRadius = radius.sm,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={{ width, height, borderRadius, backgroundColor: colors.border }}
    />
  );
}
