import type { ReactElement } from 'react';

import { styles } from './styles/TextLink.styles';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography, type TypographyProps } from './Typography';

interface TextLinkProps
  extends
    Omit<TouchableProps, 'children'>,
    Pick<TypographyProps, 'variant' | 'weight' | 'maxFontSizeMultiplier'> {
  label: string;
}

/** A text action with no side padding, so that it lines up with the text around it. */
export function TextLink({
  label,
  variant = 'bodySmall',
  weight = 'semibold',
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}: TextLinkProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.link, style]}>
      <Typography
        variant={variant}
        weight={weight}
        color={touchableProps.disabled ? 'textMuted' : 'primaryText'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Typography>
    </Touchable>
  );
}
