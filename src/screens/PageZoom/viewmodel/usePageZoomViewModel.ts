import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Document, Page, SourceField } from '../../../api/types';
import type { SegmentOption } from '../../../components/SegmentedControl';
import type { RootNavigation } from '../../../navigation/types';
import { type PageImageState, usePageImage } from '../../../store';
import { listZoomTargets, type ZoomTarget } from '../services/zoomTargets';

/** A page, and the value to zoom in on. Without `field`, the whole page is shown. */
export interface ZoomSelection {
  pageIndex: number;
  field?: SourceField;
}

type ZoomMode = SourceField | 'wholePage';

export interface PageZoomViewModel {
  document: Document;
  page: Page;
  image: PageImageState;
  selection: ZoomSelection;
  target: ZoomTarget | undefined;
  mode: ZoomMode;
  modeOptions: SegmentOption<ZoomMode>[];
  selectMode: (mode: ZoomMode) => void;
  selectPage: (pageIndex: number) => void;
  closeZoom: () => void;
}

export function usePageZoomViewModel(
  document: Document,
  initialSelection: ZoomSelection,
): PageZoomViewModel {
  const navigation = useNavigation<RootNavigation>();
  const [selection, setSelection] = useState(initialSelection);
  const page = document.pages[selection.pageIndex];
  const targets = listZoomTargets(document);
  const target = targets.find(
    ({ region }) =>
      region.field === selection.field &&
      region.pageIndex === selection.pageIndex,
  );

  function selectMode(mode: ZoomMode): void {
    const region = targets.find(
      candidate => candidate.region.field === mode,
    )?.region;
    setSelection({
      pageIndex: region?.pageIndex ?? selection.pageIndex,
      field: region?.field,
    });
  }

  return {
    document,
    page,
    image: usePageImage(document.id, page, 'full'),
    selection,
    target,
    mode: target?.region.field ?? 'wholePage',
    modeOptions: [
      ...targets.map(({ region, label }) => ({ value: region.field, label })),
      { value: 'wholePage', label: 'Whole page' },
    ],
    selectMode,
    selectPage: pageIndex => setSelection({ pageIndex }),
    closeZoom: () => navigation.goBack(),
  };
}
