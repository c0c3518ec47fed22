import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { styles } from './styles/ControlIndicator.styles';

/** Wraps the drawn state of a control whose whole row takes the press and carries the role. */
export function ControlIndicator({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <View aria-hidden style={[styles.indicator, style]}>
      {children}
    </View>
  );
}
