import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { styles } from '../styles/ProcessingScreen.styles';

interface StatusTextProps {
  title: string;
  lines: string[];
}

export function StatusText({ title, lines }: StatusTextProps): ReactElement {
  useAnnouncement(`${title}. ${lines.join(' ')}`);
  return (
    <View style={styles.statusText}>
      <Typography role="heading" variant="title" align="center">
        {title}
      </Typography>
      <Typography color="textSecondary" align="center">
        {lines.join('\n')}
      </Typography>
    </View>
  );
}
