import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../theme';
import { ControlIndicator } from './ControlIndicator';
import { toggleTransition } from './styles/animations';
import { useStyles } from './styles/Checkbox.styles';

/** The tick box of a row that has `role="checkbox"`. */
export function Checkbox({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <ControlIndicator style={styles.box}>
      <View style={styles.outline} />
      <Animated.View
        style={[toggleTransition, checked ? styles.visible : styles.hidden]}
      >
        <ExpoCheckbox
          value={checked}
          color={colors.primary}
          style={styles.box}
        />
      </Animated.View>
    </ControlIndicator>
  );
}
