import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors, useTheme } from '../../../theme';

/** An open envelope whose letter has one highlighted line. */
export function EnvelopeIllustration(): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={144} height={144} viewBox="0 0 144 144">
      <Circle cx={72} cy={72} r={72} fill={colors.surfaceMuted} />
      <G stroke={colors.borderStrong} strokeWidth={2} strokeLinejoin="round">
        <Path d="M20 66 72 30l52 36-52 32Z" fill={colors.border} />
        <Rect
          x={34}
          y={20}
          width={76}
          height={88}
          rx={5}
          fill={colors.surface}
        />
        <Path
          d="m20 66 52 32 52-32v50a7 7 0 0 1-7 7H27a7 7 0 0 1-7-7Z"
          fill={colors.surface}
        />
      </G>
      <Path
        d="M47 36h31M47 47h50"
        stroke={colors.border}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect
        x={60}
        y={57}
        width={40}
        height={15}
        rx={3}
        fill={artworkColors.yellow}
      />
      <Path
        d="M68 64.5h24"
        stroke={artworkColors.ink}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
