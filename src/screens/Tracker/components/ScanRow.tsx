import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Document } from '../../../api/types';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Tile } from '../../../components/IconTile';
import { Spinner } from '../../../components/Spinner';
import { Typography } from '../../../components/Typography';
import { describeScanStatus } from '../../../rules/scanStatus';
import type { GroupPosition } from '../services/trackerItems';
import { styles } from '../styles/Row.styles';
import { GroupCell } from './GroupCell';

interface ScanRowProps extends GroupPosition {
  document: Document;
  onRemove: (documentId: string) => void;
}

function ScanRowView({
  document,
  isFirst,
  isLast,
  onRemove,
}: ScanRowProps): ReactElement {
  const { title, message } = describeScanStatus(document);
  const hasFailed = document.status === 'failed';

  return (
    <GroupCell isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Tile fill={hasFailed ? 'dangerSubtle' : 'surfaceMuted'}>
          {hasFailed ? (
            <Icon name="alert-circle" color="danger" />
          ) : (
            <Spinner size={18} />
          )}
        </Tile>
        <View accessible style={styles.lines}>
          <Typography weight="semibold">{title}</Typography>
          <Typography variant="bodySmall" color="textSecondary">
            {message}
          </Typography>
        </View>
        <IconButton
          icon="close"
          size={20}
          color="textMuted"
          label={hasFailed ? 'Dismiss' : 'Cancel scan'}
          onPress={() => onRemove(document.id)}
          style={styles.trailingButton}
        />
      </View>
    </GroupCell>
  );
}

export const ScanRow = memo(ScanRowView);
