import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from './styles/Card.styles';

interface CardProps extends ViewProps {
  /** False for a card of rows, which bring their own padding. */
  padded?: boolean;
}

export function Card({
  padded = true,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      {...viewProps}
      style={[styles.card, padded && styles.padded, style]}
    />
  );
}
