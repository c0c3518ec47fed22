import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useStyles } from './styles/SegmentedControl.styles';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers; not displayed. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography
              variant="bodySmall"
              align="center"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primaryText' : 'textSecondary'}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
