import { type ReactElement, type RefObject, useEffect, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { TextField } from '../../../components/TextField';

interface NoteFieldProps {
  value: string;
  error: string | null;
  /** The form's scroll view, in which this is the last field. */
  scrollRef: RefObject<ScrollView | null>;
  onChange: (note: string) => void;
}

export function NoteField({
  value,
  error,
  scrollRef,
  onChange,
}: NoteFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  // iOS scrolls a single-line input clear of the keyboard, but not a multiline one.
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const scrollToField = (): void => scrollRef.current?.scrollToEnd();
    scrollToField();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [isFocused, scrollRef]);

  return (
    <TextField
      multiline
      label="Note"
      placeholder="Add a note (optional)"
      value={value}
      error={error}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
