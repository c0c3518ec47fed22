import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TextLink } from '../../components/TextLink';
import { FilterBar } from './components/FilterBar';
import { SummaryCard } from './components/SummaryCard';
import { TrackerHeader } from './components/TrackerHeader';
import { TrackerList } from './components/TrackerList';
import { TrackerPlaceholder } from './components/TrackerPlaceholder';
import { styles } from './styles/TrackerScreen.styles';
import { useTrackerViewModel } from './viewmodel/useTrackerViewModel';

export function TrackerScreen(): ReactElement {
  const viewModel = useTrackerViewModel();

  const overview = (
    <View style={styles.overview}>
      <SummaryCard
        summary={viewModel.summary}
        quota={viewModel.quota}
        onGetPremium={viewModel.isOffline ? undefined : viewModel.openPaywall}
      />
      <FilterBar
        filter={viewModel.filter}
        onFilterChange={viewModel.changeFilter}
        onOpenSearch={viewModel.openSearch}
      />
    </View>
  );

  return (
    <Screen
      header={
        <TrackerHeader
          isScanDisabled={viewModel.isOffline}
          onOpenGuides={viewModel.openGuides}
          onOpenSettings={viewModel.openSettings}
          onScan={viewModel.startScan}
        />
      }
    >
      {viewModel.isOffline && viewModel.loadState === 'loaded' && (
        <OfflineBanner style={styles.offlineBanner} />
      )}
      {viewModel.query !== null && (
        <View style={styles.searchBar}>
          <SearchField
            autoFocus
            label="Search documents"
            value={viewModel.query}
            onChangeText={viewModel.changeQuery}
            style={styles.searchField}
          />
          <TextLink
            label="Cancel"
            variant="body"
            weight="regular"
            onPress={viewModel.closeSearch}
          />
        </View>
      )}
      <TrackerList
        // The key resets the scroll position when the search opens or closes.
        key={viewModel.query === null ? 'groups' : 'search'}
        items={viewModel.items}
        today={viewModel.today}
        header={
          viewModel.hasDocuments && viewModel.query === null ? overview : null
        }
        placeholder={<TrackerPlaceholder viewModel={viewModel} />}
        isRefreshing={
          viewModel.isRefreshing && viewModel.loadState === 'loaded'
        }
        onRefresh={viewModel.refreshDocuments}
        onOpenDocument={viewModel.openDocument}
        onRemoveScan={viewModel.removeScan}
      />
    </Screen>
  );
}
