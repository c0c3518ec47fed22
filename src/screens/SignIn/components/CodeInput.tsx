import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BaseInput } from '../../../components/BaseInput';
import { FieldFrame } from '../../../components/FormField';
import { Typography } from '../../../components/Typography';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { CODE_LENGTH } from '../services/signInInput';
import { useStyles } from '../styles/CodeInput.styles';

interface CodeInputProps {
  code: string;
  invalid: boolean;
  onChangeText: (text: string) => void;
}

/**
 * Six boxes under one invisible input, so that paste and autofill work. The input has no
 * `maxLength`, which would cut the last digit from a pasted "482 719", and no `caretHidden`,
 * which would disable Android's paste menu.
 */
export function CodeInput({
  code,
  invalid,
  onChangeText,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const hasCaret = isFocused && index === code.length;
          return (
            <FieldFrame
              key={index}
              focused={hasCaret}
              invalid={invalid}
              style={styles.box}
            >
              {hasCaret ? (
                <View style={styles.caret} />
              ) : (
                <Typography
                  variant="title"
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                >
                  {code[index]}
                </Typography>
              )}
            </FieldFrame>
          );
        })}
      </View>
      <BaseInput
        aria-label="Six-digit code"
        value={code}
        selection={{ start: code.length, end: code.length }}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={onChangeText}
        onFocusChange={setIsFocused}
        style={styles.input}
      />
    </View>
  );
}
