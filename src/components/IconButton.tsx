import type { ReactElement } from 'react';

import type { ColorToken } from '../theme';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/IconButton.styles';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  size?: number;
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  size = 24,
  color = 'text',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}
    >
      <Icon
        name={icon}
        size={size}
        color={touchableProps.disabled ? 'borderStrong' : color}
      />
    </Touchable>
  );
}
