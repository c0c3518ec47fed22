import type { PropsWithChildren, ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import {
  type ColorToken,
  type FontWeight,
  fontWeights,
  MAX_FONT_SCALE,
  type TypographyVariant,
  useTheme,
} from '../theme';
import { JapaneseGlyphs } from './JapaneseGlyphs';
import { styles } from './styles/Typography.styles';

export interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses equal-width digits, for amounts outside sentences. */
  tabular?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  children,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontWeight: fontWeights[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    >
      <JapaneseGlyphs>{children}</JapaneseGlyphs>
    </Text>
  );
}

/** A semibold span that inherits the size of the enclosing Typography. */
export function Emphasis({
  color = 'text',
  children,
}: PropsWithChildren<{ color?: ColorToken }>): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText style={[styles.emphasis, { color: colors[color] }]}>
      <JapaneseGlyphs>{children}</JapaneseGlyphs>
    </NativeText>
  );
}
