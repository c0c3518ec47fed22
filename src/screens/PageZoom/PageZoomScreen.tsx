import type { ReactElement } from 'react';

import type { Document } from '../../api/types';
import { DocumentGuard } from '../../components/DocumentGuard';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { PageViewer } from './components/PageViewer';
import { ZoomControls } from './components/ZoomControls';
import {
  usePageZoomViewModel,
  type ZoomSelection,
} from './viewmodel/usePageZoomViewModel';

export function PageZoomScreen({
  route,
}: RootScreenProps<'PageZoom'>): ReactElement {
  const { documentId, ...initialSelection } = route.params;

  return (
    <DocumentGuard documentId={documentId}>
      {document => (
        <PageZoom document={document} initialSelection={initialSelection} />
      )}
    </DocumentGuard>
  );
}

interface PageZoomProps {
  document: Document;
  initialSelection: ZoomSelection;
}

function PageZoom({ document, initialSelection }: PageZoomProps): ReactElement {
  const viewModel = usePageZoomViewModel(document, initialSelection);

  return (
    <Screen
      header={
        <Header
          title={`Page ${viewModel.page.index + 1} of ${document.pages.length}`}
          onClose={viewModel.closeZoom}
        />
      }
      footer={<ZoomControls viewModel={viewModel} />}
    >
      <PageViewer viewModel={viewModel} />
    </Screen>
  );
}
