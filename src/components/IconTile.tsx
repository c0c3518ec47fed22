import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/IconTile.styles';

export function IconTile({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <Icon name={icon} />
    </View>
  );
}
