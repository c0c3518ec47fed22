import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { ProgressView } from './components/ProgressView';
import { RetakeView } from './components/RetakeView';
import { RetryView } from './components/RetryView';
import { useProcessingViewModel } from './viewmodel/useProcessingViewModel';

export function ProcessingScreen(
  props: RootScreenProps<'Processing'>,
): ReactElement {
  const viewModel = useProcessingViewModel(props);
  const { pages, problem } = viewModel;

  if (problem === null) {
    return (
      <ProgressView
        pages={pages}
        isUploaded={viewModel.isUploaded}
        onCancel={viewModel.returnToCapture}
      />
    );
  }
  if (problem.kind === 'unreadablePage') {
    return (
      <RetakeView
        pages={pages}
        problem={problem}
        isImporting={viewModel.isImporting}
        importWarning={viewModel.importWarning}
        onRetake={viewModel.retakePage}
        onPickPhoto={viewModel.replacePageFromLibrary}
        onClose={viewModel.returnToCapture}
      />
    );
  }
  return (
    <RetryView
      pages={pages}
      failure={problem}
      isUploaded={viewModel.isUploaded}
      exitLabel={viewModel.isInTracker ? 'Go to Tracker' : 'Back to your pages'}
      onExit={
        viewModel.isInTracker
          ? viewModel.openTracker
          : viewModel.returnToCapture
      }
      onRetry={viewModel.retryScan}
    />
  );
}
