import { type ReactElement, useCallback } from 'react';
import { Keyboard, type ListRenderItem, RefreshControl } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useListContentStyle } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { durations, useTheme } from '../../../theme';
import type { CalendarDate } from '../../../utils/calendarDate';
import type { TrackerItem } from '../services/trackerItems';
import { DocumentRow } from './DocumentRow';
import { ScanRow } from './ScanRow';
import { UrgentNotice } from './UrgentNotice';

const REORDER_TRANSITION = LinearTransition.duration(durations.reorder);

/** Rows stay mounted for this many screen heights around the visible ones. */
const WINDOW_SIZE = 9;

interface TrackerListProps {
  items: TrackerItem[];
  today: CalendarDate;
  header: ReactElement | null;
  placeholder: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpenDocument: (documentId: string) => void;
  onRemoveScan: (documentId: string) => void;
}

export function TrackerList({
  items,
  today,
  header,
  placeholder,
  isRefreshing,
  onRefresh,
  onOpenDocument,
  onRemoveScan,
}: TrackerListProps): ReactElement {
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();

  const renderItem = useCallback<ListRenderItem<TrackerItem>>(
    ({ item }) => {
      if (item.type === 'heading') {
        return (
          <SectionHeader compact title={item.title} detail={item.detail} />
        );
      }
      if (item.type === 'urgentNotice') {
        return (
          <UrgentNotice document={item.document} onOpen={onOpenDocument} />
        );
      }
      const rowProps = {
        document: item.document,
        isFirst: item.isFirst,
        isLast: item.isLast,
      };
      return item.document.status === 'ready' ? (
        <DocumentRow {...rowProps} today={today} onPress={onOpenDocument} />
      ) : (
        <ScanRow {...rowProps} onRemove={onRemoveScan} />
      );
    },
    [onOpenDocument, onRemoveScan, today],
  );

  return (
    <Animated.FlatList
      testID="tracker-list"
      data={items}
      renderItem={renderItem}
      windowSize={WINDOW_SIZE}
      itemLayoutAnimation={REORDER_TRANSITION}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.textMuted}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}
