import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { ControlIndicator } from './ControlIndicator';
import { ListRow, type ListRowProps } from './ListRow';
import { toggleTransition } from './styles/animations';
import { useStyles } from './styles/SwitchRow.styles';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleColor' | 'icon' | 'disabled' | 'style'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <ControlIndicator style={[styles.track, value && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, toggleTransition, value && styles.thumbOn]}
          />
        </ControlIndicator>
      }
    />
  );
}
