import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PixelBox } from '../api/types';
import { getHighlightFrame, useStyles } from './styles/RegionHighlight.styles';

/** Marks a value on a page. `box` is in the coordinates of the parent view. */
export function RegionHighlight({ box }: { box: PixelBox }): ReactElement {
  const styles = useStyles();

  return <View style={[styles.highlight, getHighlightFrame(box)]} />;
}
