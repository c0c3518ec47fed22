import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScanQuota } from '../rules/quota';
import { styles } from './styles/QuotaRow.styles';
import { TextLink } from './TextLink';
import { Emphasis, Typography } from './Typography';

interface QuotaRowProps {
  quota: ScanQuota;
  centered?: boolean;
  /** Omit it to hide the "Get Premium" link. */
  onGetPremium?: () => void;
}

export function QuotaRow({
  quota,
  centered = false,
  onGetPremium,
}: QuotaRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Typography
        variant="bodySmall"
        color="textSecondary"
        align={centered ? 'center' : 'left'}
        style={styles.counter}
      >
        Scans left this month:{' '}
        <Emphasis>{`${quota.remainingCount}/${quota.limit}`}</Emphasis>
      </Typography>
      {onGetPremium && <TextLink label="Get Premium" onPress={onGetPremium} />}
    </View>
  );
}
