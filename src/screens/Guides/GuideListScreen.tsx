import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { GuideResults } from './components/GuideResults';
import { GuideListSkeleton } from './components/GuideSkeletons';
import { styles } from './styles/GuideListScreen.styles';
import { useGuideListViewModel } from './viewmodel/useGuideListViewModel';

export function GuideListScreen(): ReactElement {
  const viewModel = useGuideListViewModel();
  const scrollRef = useRef<ScrollView>(null);

  // The best match is first, so each new query returns to the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [viewModel.query]);

  const header = (
    <>
      <Header title="Guides" onBack={viewModel.goBack} />
      <View style={styles.searchBar}>
        {viewModel.showsOfflineBanner && <OfflineBanner />}
        <SearchField
          label="Search guides"
          value={viewModel.query}
          onChangeText={viewModel.changeQuery}
        />
      </View>
    </>
  );

  return (
    <Screen scrollable scrollRef={scrollRef} header={header}>
      {viewModel.loadState === 'loading' && <GuideListSkeleton />}
      {viewModel.loadState === 'failed' && (
        <ErrorState
          title="Could not load the guides"
          onRetry={viewModel.reloadGuides}
        />
      )}
      {viewModel.loadState === 'loaded' && (
        <GuideResults
          guides={viewModel.matches}
          query={viewModel.query.trim()}
          onOpenGuide={viewModel.openGuide}
        />
      )}
    </Screen>
  );
}
