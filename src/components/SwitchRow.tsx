import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { useTheme } from '../theme';
import { ControlIndicator } from './ControlIndicator';
import { ListRow, type ListRowProps } from './ListRow';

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
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <ControlIndicator>
          <Switch
            value={value}
            color={colors.onPrimary}
            thumbColor={colors.onPrimary}
            trackColor={{ true: colors.primary, false: colors.borderStrong }}
            ios_backgroundColor={colors.borderStrong}
          />
        </ControlIndicator>
      }
    />
  );
}
