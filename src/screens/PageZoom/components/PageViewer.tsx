import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { Spinner } from '../../../components/Spinner';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { sizes } from '../../../theme';
import { styles } from '../styles/PageViewer.styles';
import type { PageZoomViewModel } from '../viewmodel/usePageZoomViewModel';
import { ZoomablePage } from './ZoomablePage';

export function PageViewer({
  viewModel,
}: {
  viewModel: PageZoomViewModel;
}): ReactElement {
  const { page, image, selection, target } = viewModel;
  const [viewport, handleLayout] = useLayoutSize();

  if (image.hasFailed) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState
          title="This page is not on your phone yet"
          message="We will save it as soon as you are back online."
          onRetry={image.retryLoad}
        />
      </ScrollView>
    );
  }
  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      {image.uri !== null && viewport ? (
        <ZoomablePage
          key={page.id}
          uri={image.uri}
          label={`Photo of page ${page.index + 1}`}
          page={page}
          viewport={viewport}
          focusBox={target?.region.box}
          resetKey={selection}
        />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label="Loading page"
          style={styles.loading}
        >
          <Spinner size={sizes.compactControl} />
        </View>
      )}
    </View>
  );
}
