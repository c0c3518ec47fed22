import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { artworkColors } from '../theme';

export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={230} fill={artworkColors.indigo} />
      <Path
        fill={artworkColors.white}
        d="M192 404a22 22 0 0 1 37.6-15.6L453 611.8a83.4 83.4 0 0 0 118 0l223.4-223.4A22 22 0 0 1 832 404v308a72 72 0 0 1-72 72H264a72 72 0 0 1-72-72Z"
      />
      <Path
        fill="none"
        stroke={artworkColors.yellow}
        strokeWidth={92}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="M376 400l136 136 264-264"
      />
    </Svg>
  );
}
