import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/Badge.styles';
import { Typography } from './Typography';

export interface BadgeProps {
  label: string;
  color: ColorToken;
  /** Without a fill the badge is outlined. */
  fill?: ColorToken;
  icon?: IconName;
}

export function Badge({ label, color, fill, icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.badge,
        fill ? { backgroundColor: colors[fill] } : styles.outlined,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Typography variant="caption" weight="semibold" color={color}>
        {label}
      </Typography>
    </View>
  );
}
