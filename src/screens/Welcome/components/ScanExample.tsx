import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { CATEGORIES } from '../../../components/CategoryIcon';
import { DueBadge } from '../../../components/DueBadge';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { styles } from '../styles/ScanExample.styles';
import { SampleLetter } from './SampleLetter';

/** Shows what the app does: a Japanese tax slip and the result that it gives. */
export function ScanExample({
  showsLetter,
}: {
  showsLetter: boolean;
}): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View
      accessible
      role="img"
      aria-label="Example: a Japanese tax slip becomes “Pay ¥32,500 by Monday 1 February”"
    >
      {showsLetter && (
        <View style={styles.letter}>
          <SampleLetter />
        </View>
      )}
      <Card style={styles.result}>
        <View style={styles.topLine}>
          <Icon name={CATEGORIES.tax.icon} size={16} color="textMuted" />
          <Typography variant="label" color="textMuted" style={styles.category}>
            Residence tax
          </Typography>
          <DueBadge state="upcoming" />
        </View>
        <Typography variant={isNarrow ? 'heading' : 'title'} weight="bold">
          Pay ¥32,500 by Mon 1 Feb
        </Typography>
      </Card>
    </View>
  );
}
