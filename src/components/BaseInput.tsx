import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '../theme';
import { useStyles } from './styles/BaseInput.styles';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  onFocusChange?: (isFocused: boolean) => void;
}

/** A themed text input with no frame of its own. */
export function BaseInput({
  onFocusChange,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: BaseInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      onFocus={event => {
        onFocusChange?.(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        onFocusChange?.(false);
        onBlur?.(event);
      }}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}
