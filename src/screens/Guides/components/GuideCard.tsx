import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Guide } from '../../../api/types';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { formatCheckedDate, GUIDE_TOPICS } from '../services/guideLabels';
import { styles } from '../styles/GuideCard.styles';
import { CheckedLine } from './CheckedLine';

interface GuideCardProps {
  guide: Guide;
  onPress: () => void;
}

export function GuideCard({ guide, onPress }: GuideCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const topic = GUIDE_TOPICS[guide.topic];

  return (
    <Touchable
      testID="guide-card"
      aria-label={`${guide.title}, ${topic.label}, ${formatCheckedDate(guide)}`}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <IconTile icon={topic.icon} />
        <View style={styles.texts}>
          <Typography variant="label" color="textMuted">
            {topic.label}
          </Typography>
          <Typography weight="semibold">{guide.title}</Typography>
          <CheckedLine guide={guide} />
        </View>
        {!isNarrow && <Icon name="chevron-right" color="textMuted" />}
      </Card>
    </Touchable>
  );
}
