import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { GuideArticle } from './components/GuideArticle';
import { GuideArticleSkeleton } from './components/GuideSkeletons';
import { useGuideDetailViewModel } from './viewmodel/useGuideDetailViewModel';

export function GuideDetailScreen({
  route,
}: RootScreenProps<'GuideDetail'>): ReactElement {
  const viewModel = useGuideDetailViewModel(route.params.slug);
  const { guide, loadState } = viewModel;

  return (
    <Screen scrollable header={<Header onBack={viewModel.goBack} />}>
      {guide && <GuideArticle guide={guide} onOpenUrl={viewModel.openUrl} />}
      {!guide && loadState === 'loading' && <GuideArticleSkeleton />}
      {!guide && loadState === 'failed' && (
        <ErrorState
          title="Could not load this guide"
          onRetry={viewModel.reloadGuides}
        />
      )}
      {!guide && loadState === 'loaded' && (
        <EmptyState
          icon="book-open-variant-outline"
          title="This guide is not available"
          message="It may have been replaced by a newer one."
        >
          <Button
            variant="secondary"
            label="See all guides"
            onPress={viewModel.openGuideList}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
