import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { Guide } from '../../../api/types';
import type { RootNavigation } from '../../../navigation/types';
import { selectIsOffline, useAppSelector } from '../../../store';
import { createGuideSearch } from '../services/guideSearch';
import { type GuideLoading, useGuides } from './useGuides';

interface GuideListViewModel extends GuideLoading {
  matches: readonly Guide[];
  query: string;
  showsOfflineBanner: boolean;
  changeQuery: (query: string) => void;
  openGuide: (slug: string) => void;
  goBack: () => void;
}

export function useGuideListViewModel(): GuideListViewModel {
  const navigation = useNavigation<RootNavigation>();
  const { guides, loadState, reloadGuides } = useGuides();
  const isOffline = useAppSelector(selectIsOffline);
  const [query, setQuery] = useState('');
  const searchGuides = useMemo(() => createGuideSearch(guides), [guides]);
  const matches = useMemo(() => searchGuides(query), [query, searchGuides]);
  const hasSavedGuides = guides.length > 0;

  return {
    loadState: hasSavedGuides ? 'loaded' : loadState,
    reloadGuides,
    matches,
    query,
    showsOfflineBanner: isOffline && hasSavedGuides,
    changeQuery: setQuery,
    openGuide: slug => navigation.navigate('GuideDetail', { slug }),
    goBack: () => navigation.goBack(),
  };
}
