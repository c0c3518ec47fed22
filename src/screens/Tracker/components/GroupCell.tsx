import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../../../components/Divider';
import type { GroupPosition } from '../services/trackerItems';
import { DIVIDER_INSET, useStyles } from '../styles/GroupCell.styles';

/** One row's slice of a group's card. Drawing the card in slices keeps the rows virtualized. */
export function GroupCell({
  isFirst,
  isLast,
  children,
}: GroupPosition & { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={DIVIDER_INSET} />}
      {children}
    </View>
  );
}
