import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Checkbox } from '../../../components/Checkbox';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from '../styles/CheckRow.styles';

interface CheckRowProps {
  /** Read by screen readers in place of `children`. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CheckRow({
  label,
  checked,
  onChange,
  style,
  children,
}: CheckRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <Checkbox checked={checked} />
      {children}
    </Touchable>
  );
}
