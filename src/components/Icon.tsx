import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { type ColorToken, useTheme } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph; the enclosing control carries the screen-reader label. */
export function Icon({
  name,
  size = 20,
  color = 'textSecondary',
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
