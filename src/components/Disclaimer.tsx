import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { styles } from './styles/Disclaimer.styles';
import { Typography } from './Typography';

export const DISCLAIMER_TEXT =
  'Guidance only, not legal or tax advice. Check amounts and dates against the original.';

export function Disclaimer({
  text = DISCLAIMER_TEXT,
}: {
  text?: string;
}): ReactElement {
  return (
    <View style={styles.disclaimer}>
      <Icon name="information-outline" size={16} color="textMuted" />
      <Typography variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}
