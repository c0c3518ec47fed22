import type { ReactElement } from 'react';

import { type ColorToken, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { styles } from './styles/Button.styles';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant =
  'primary' | 'secondary' | 'neutral' | 'surface' | 'destructive' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { fill?: ColorToken; content: ColorToken }
> = {
  primary: { fill: 'primaryFill', content: 'onPrimary' },
  secondary: { fill: 'primarySubtle', content: 'primaryText' },
  neutral: { fill: 'surfaceMuted', content: 'text' },
  surface: { fill: 'surface', content: 'primaryText' },
  destructive: { fill: 'danger', content: 'surface' },
  text: { content: 'primaryText' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Overrides the variant's label and icon color. */
  color?: ColorToken;
  /** 44 points high instead of 48. */
  compact?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  loading?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  color,
  compact = false,
  loading = false,
  disabled,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const contentColor = disabled ? 'textMuted' : (color ?? content);

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...touchableProps}
      disabled={disabled || loading}
      style={[
        styles.button,
        (compact || !fill) && styles.compact,
        fill && { backgroundColor: colors[disabled ? 'surfaceMuted' : fill] },
        style,
      ]}
    >
      {loading && <Spinner size={18} color={contentColor} />}
      {!loading && icon && <Icon name={icon} color={contentColor} />}
      <Typography
        weight="semibold"
        align="center"
        color={contentColor}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}
