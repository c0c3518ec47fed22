import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { sweepAnimation, useStyles } from '../styles/ScanLine.styles';

export function ScanLine(): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.track, !isMotionReduced && sweepAnimation]}>
      <View style={styles.line} />
    </Animated.View>
  );
}
