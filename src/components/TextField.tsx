import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldFrame, FormField } from './FormField';
import { Typography } from './Typography';

interface TextFieldProps extends Omit<
  BaseInputProps,
  'style' | 'onFocusChange'
> {
  label: string;
  error?: string | null;
  /** A unit shown before the value, such as "¥". */
  prefix?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  prefix,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FormField label={label} error={error} style={style}>
      <FieldFrame focused={isFocused} invalid={Boolean(error)}>
        {prefix !== undefined && (
          <Typography color="textMuted">{prefix}</Typography>
        )}
        <BaseInput
          aria-label={label}
          {...inputProps}
          onFocusChange={setIsFocused}
        />
      </FieldFrame>
    </FormField>
  );
}
