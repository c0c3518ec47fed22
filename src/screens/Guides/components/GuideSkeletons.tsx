import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radius, sizes } from '../../../theme';
import { styles as cardStyles } from '../styles/GuideCard.styles';
import { styles } from '../styles/GuideSkeletons.styles';

const CARD_COUNT = 6;
const SECTION_COUNT = 3;

export function GuideListSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading the guides" style={styles.list}>
      <SkeletonBlock width={112} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={cardStyles.card}>
          <SkeletonBlock
            width={sizes.compactControl}
            height={sizes.compactControl}
            borderRadius={radius.md}
          />
          <View style={[cardStyles.texts, styles.lines]}>
            <SkeletonBlock width="35%" height={10} />
            <SkeletonBlock width="85%" height={14} />
            <SkeletonBlock width="50%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function GuideArticleSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading the guide" style={styles.article}>
      <SkeletonBlock width="75%" height={28} />
      {Array.from({ length: SECTION_COUNT }, (_, index) => (
        <View key={index} style={styles.lines}>
          <SkeletonBlock width="40%" height={18} />
          <SkeletonBlock width="100%" />
          <SkeletonBlock width="95%" />
          <SkeletonBlock width="60%" />
        </View>
      ))}
    </Skeleton>
  );
}
