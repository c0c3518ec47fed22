import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { showToast } from '../../../components/Toast';
import type { RootNavigation } from '../../../navigation/types';
import type { ScanQuota } from '../../../rules/quota';
import {
  removeScan,
  selectDocuments,
  selectDocumentsLoadState,
  selectIsOffline,
  selectScanQuota,
  selectToday,
  syncAll,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import type { CalendarDate } from '../../../utils/calendarDate';
import {
  buildSearchItems,
  buildTrackerItems,
  type TrackerFilter,
  type TrackerItem,
} from '../services/trackerItems';
import {
  summarizeDocuments,
  type TrackerSummary,
} from '../services/trackerSummary';
import { type TrackerSearch, useTrackerSearch } from './useTrackerSearch';

export interface TrackerViewModel extends TrackerSearch {
  loadState: 'loading' | 'failed' | 'loaded';
  hasDocuments: boolean;
  items: TrackerItem[];
  summary: TrackerSummary;
  quota: ScanQuota | null;
  filter: TrackerFilter;
  today: CalendarDate;
  isOffline: boolean;
  isRefreshing: boolean;
  changeFilter: (filter: TrackerFilter) => void;
  refreshDocuments: () => void;
  openDocument: (documentId: string) => void;
  removeScan: (documentId: string) => void;
  startScan: () => void;
  openGuides: () => void;
  openSettings: () => void;
  openPaywall: () => void;
}

export function useTrackerViewModel(): TrackerViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const documents = useAppSelector(selectDocuments);
  const loadState = useAppSelector(selectDocumentsLoadState);
  const quota = useAppSelector(selectScanQuota);
  const today = useAppSelector(selectToday);
  const isOffline = useAppSelector(selectIsOffline);
  const search = useTrackerSearch();
  const [filter, setFilter] = useState<TrackerFilter>('all');
  const [isRefreshing, setIsRefreshing] = useState(false);

  const summary = useMemo(
    () => summarizeDocuments(documents, today),
    [documents, today],
  );

  const items = useMemo(() => {
    if (search.query?.trim()) {
      return buildSearchItems(documents, search.query);
    }
    // The search field hides the chips, so their filter must not apply.
    return buildTrackerItems(
      documents,
      search.query === null ? filter : 'all',
      today,
    );
  }, [documents, filter, search.query, today]);

  // Memoized rows receive these two, so their identity must be stable.
  const openDocument = useCallback(
    (documentId: string) =>
      navigation.navigate('DocumentDetail', { documentId }),
    [navigation],
  );
  const requestScanRemoval = useCallback(
    (documentId: string) => dispatch(removeScan(documentId)),
    [dispatch],
  );

  async function refreshDocuments(): Promise<void> {
    setIsRefreshing(true);
    const hasSucceeded = await dispatch(syncAll());
    setIsRefreshing(false);
    if (!hasSucceeded) {
      showToast('Could not refresh. Check your connection.', 'error');
    }
  }

  return {
    ...search,
    loadState,
    hasDocuments: documents.length > 0,
    items,
    summary,
    quota,
    filter,
    today,
    isOffline,
    isRefreshing,
    changeFilter: setFilter,
    refreshDocuments,
    openDocument,
    removeScan: requestScanRemoval,
    startScan: () =>
      navigation.navigate(quota?.remainingCount === 0 ? 'Paywall' : 'Capture'),
    openGuides: () => navigation.navigate('GuideList'),
    openSettings: () => navigation.navigate('Settings'),
    openPaywall: () => navigation.navigate('Paywall'),
  };
}
