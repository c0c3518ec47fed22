import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

/** A rule that starts `inset` points from the left edge. */
export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <PaperDivider bold style={{ marginLeft: inset }} />;
}
