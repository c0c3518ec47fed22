import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import type { ColorToken, FontWeight } from '../theme';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/ListRow.styles';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ListRowTone = 'default' | 'primary' | 'danger';

const TONES: Record<
  ListRowTone,
  { title: ColorToken; icon: ColorToken; weight: FontWeight }
> = {
  default: { title: 'text', icon: 'textSecondary', weight: 'regular' },
  primary: { title: 'primaryText', icon: 'primaryText', weight: 'medium' },
  danger: { title: 'danger', icon: 'danger', weight: 'medium' },
};

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleWeight?: FontWeight;
  subtitle?: string;
  subtitleColor?: ColorToken;
  value?: string;
  tone?: ListRowTone;
  icon?: IconName;
  trailingIcon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleWeight,
  subtitle,
  subtitleColor = 'textMuted',
  value,
  tone = 'default',
  icon,
  trailingIcon,
  leading,
  trailing,
  disabled,
  onPress,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const appearance = TONES[tone];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={appearance.icon} />}
      <View style={styles.texts}>
        <View style={styles.shrinkable}>
          <Typography
            color={disabled ? 'textMuted' : appearance.title}
            weight={titleWeight ?? appearance.weight}
          >
            {title}
          </Typography>
          {subtitle !== undefined && (
            <Typography variant="bodySmall" color={subtitleColor}>
              {subtitle}
            </Typography>
          )}
        </View>
        {value !== undefined && (
          <Typography color="textSecondary" style={styles.shrinkable}>
            {value}
          </Typography>
        )}
      </View>
      {trailing}
      {trailingIcon && <Icon name={trailingIcon} color={appearance.icon} />}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible={!trailing}
        {...accessibilityProps}
        style={[styles.row, style]}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}
