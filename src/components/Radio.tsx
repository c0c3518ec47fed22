import type { ReactElement } from 'react';

import { ControlIndicator } from './ControlIndicator';
import { useStyles } from './styles/Radio.styles';

/** The selection mark of a row that has `role="radio"`. */
export function Radio({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();

  return <ControlIndicator style={[styles.radio, checked && styles.checked]} />;
}
