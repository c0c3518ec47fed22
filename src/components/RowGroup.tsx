import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  dividerInset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with a divider between each pair of rows. */
export function RowGroup({
  dividerInset = spacing.md,
  style,
  children,
}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card padded={false} style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
