import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { styles } from '../styles/FrameCorners.styles';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** Draws a bracket in each corner of its parent. */
export function FrameCorners({ color }: { color: string }): ReactElement {
  return (
    <>
      {CORNERS.map(corner => (
        <View key={corner} style={[styles.corner, styles[corner]]}>
          <Svg width="100%" height="100%" viewBox="0 0 38 38">
            <Path
              d="M2 36V14A12 12 0 0 1 14 2H36"
              fill="none"
              stroke={color}
              strokeLinecap="round"
              strokeWidth={4}
            />
          </Svg>
        </View>
      ))}
    </>
  );
}
