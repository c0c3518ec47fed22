import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { QuotaRow } from '../../../components/QuotaRow';
import { styles } from '../styles/TrackerScreen.styles';
import type { TrackerViewModel } from '../viewmodel/useTrackerViewModel';
import { EnvelopeIllustration } from './EnvelopeIllustration';
import { TrackerSkeleton } from './TrackerSkeleton';

/** Explains why the list has no rows. */
export function TrackerPlaceholder({
  viewModel,
}: {
  viewModel: TrackerViewModel;
}): ReactElement {
  if (viewModel.loadState === 'loading') {
    return <TrackerSkeleton />;
  }
  if (viewModel.loadState === 'failed') {
    return (
      <ErrorState
        title="Could not load your documents"
        isRetrying={viewModel.isRefreshing}
        onRetry={viewModel.refreshDocuments}
      />
    );
  }
  if (!viewModel.hasDocuments) {
    return (
      <View style={styles.emptyAccount}>
        <EmptyState
          illustration={<EnvelopeIllustration />}
          title="No documents yet"
          message="Photograph a Japanese letter, bill or form to see what it is, what to pay and by when."
        >
          <Button
            icon="camera-outline"
            label="Scan"
            disabled={viewModel.isOffline}
            onPress={viewModel.startScan}
          />
          <Button
            variant="text"
            label="Read the guides"
            onPress={viewModel.openGuides}
          />
        </EmptyState>
        {viewModel.quota && <QuotaRow centered quota={viewModel.quota} />}
      </View>
    );
  }
  if (viewModel.query !== null) {
    return (
      <EmptyState
        compact
        title={`No results for “${viewModel.query.trim()}”`}
        message="Try a sender or a word from the title."
      />
    );
  }
  return viewModel.filter === 'done' ? (
    <EmptyState
      compact
      title="Nothing marked done yet"
      message="Documents move here when you mark them done."
    />
  ) : (
    <EmptyState
      compact
      title="Nothing open"
      message="Every document is marked done."
    />
  );
}
