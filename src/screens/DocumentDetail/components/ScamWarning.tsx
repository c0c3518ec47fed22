import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Typography } from '../../../components/Typography';
import { useStyles } from '../styles/ScamWarning.styles';

interface ScamWarningProps {
  summary: string;
  indicators: readonly string[];
  onClear: () => void;
}

export function ScamWarning({
  summary,
  indicators,
  onClear,
}: ScamWarningProps): ReactElement {
  const styles = useStyles();

  return (
    <Card padded={false} style={styles.card}>
      <View style={[styles.section, styles.warning]}>
        <View accessible role="alert" style={styles.iconRow}>
          <Icon name="shield-alert" color="danger" />
          <Typography weight="semibold" color="danger" style={styles.text}>
            This may be a scam
          </Typography>
        </View>
        <Typography role="heading" variant="display">
          {'Get advice before\nyou pay or call'}
        </Typography>
        <Typography>{summary}</Typography>
      </View>
      {indicators.length > 0 && (
        <View style={styles.section}>
          <Typography role="heading" variant="label" color="textMuted">
            Warning signs
          </Typography>
          {indicators.map(indicator => (
            <View key={indicator} style={styles.iconRow}>
              <Icon name="close-circle-outline" color="danger" />
              <Typography variant="bodySmall" style={styles.text}>
                {indicator}
              </Typography>
            </View>
          ))}
        </View>
      )}
      <Divider />
      <ListRow tone="primary" title="I checked: not a scam" onPress={onClear} />
    </Card>
  );
}
