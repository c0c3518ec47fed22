import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/IconTile.styles';

interface TileProps {
  fill: ColorToken;
  children: ReactNode;
}

/** The rounded square at the start of a row. */
export function Tile({ fill, children }: TileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      {children}
    </View>
  );
}

export function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <Tile fill="surfaceMuted">
      <Icon name={icon} />
    </Tile>
  );
}
