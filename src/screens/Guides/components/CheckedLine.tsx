import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Guide } from '../../../api/types';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { formatCheckedDate } from '../services/guideLabels';
import { styles } from '../styles/GuideCard.styles';

/** Guides are displayed only from the phone's cache, so each one is marked "Saved". */
export function CheckedLine({ guide }: { guide: Guide }): ReactElement {
  return (
    <View style={styles.checkedLine}>
      <Typography variant="caption" color="textMuted">
        {formatCheckedDate(guide)}
      </Typography>
      <View style={styles.savedMark}>
        <Icon name="check-circle-outline" size={14} color="textMuted" />
        <Typography variant="caption" color="textMuted">
          Saved
        </Typography>
      </View>
    </View>
  );
}
