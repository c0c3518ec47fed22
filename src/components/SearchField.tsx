import { type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BaseInput } from './BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useStyles } from './styles/SearchField.styles';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder, and the name that screen readers announce. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="magnify" color="textMuted" />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocusChange={setIsFocused}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}
