import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radius, sizes } from '../../../theme';
import { styles as rowStyles } from '../styles/Row.styles';
import { styles } from '../styles/TrackerSkeleton.styles';
import { GroupCell } from './GroupCell';

const CHIP_WIDTHS = [52, 68, 68];
const GROUP_ROW_COUNTS = [1, 2, 1];

export function TrackerSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your documents" style={styles.skeleton}>
      <Card padded={false}>
        <View style={styles.summaryLine}>
          <View style={styles.total}>
            <SkeletonBlock width="50%" />
            <SkeletonBlock width="80%" height={28} />
            <SkeletonBlock width="60%" />
          </View>
          <SkeletonBlock width={60} height={44} />
          <SkeletonBlock width={60} height={44} />
        </View>
        <Divider />
        <View style={styles.summaryLine}>
          <SkeletonBlock width="55%" />
          <SkeletonBlock width="25%" />
        </View>
      </Card>
      <View style={styles.filters}>
        {CHIP_WIDTHS.map((width, index) => (
          <SkeletonBlock
            key={index}
            width={width}
            height={sizes.compactControl}
            borderRadius={radius.full}
          />
        ))}
        <View style={styles.search}>
          <SkeletonBlock
            width="100%"
            height={sizes.compactControl}
            borderRadius={radius.md}
          />
        </View>
      </View>
      {GROUP_ROW_COUNTS.map((rowCount, index) => (
        <GroupSkeleton key={index} rowCount={rowCount} />
      ))}
    </Skeleton>
  );
}

function GroupSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <SkeletonBlock width={76} />
      </View>
      {Array.from({ length: rowCount }, (_, index) => (
        <GroupCell
          key={index}
          isFirst={index === 0}
          isLast={index === rowCount - 1}
        >
          <View style={rowStyles.row}>
            <SkeletonBlock
              width={sizes.compactControl}
              height={sizes.compactControl}
              borderRadius={radius.md}
            />
            <View style={styles.rowTexts}>
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock width="85%" />
            </View>
            <View style={styles.rowFigures}>
              <SkeletonBlock width={60} height={14} />
              <SkeletonBlock width={76} height={18} />
            </View>
          </View>
        </GroupCell>
      ))}
    </View>
  );
}
