import { useEffect, useRef, useState } from 'react';

import { type LocalImage, usePlatform } from '../../../platform';
import {
  MAX_PAGE_COUNT,
  selectDraftPages,
  setDraftPages,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { describeSkippedPhotos } from '../services/captureText';
import { convertPhotos } from '../services/convertPhotos';

/**
 * Each import replaces the page at `retakeIndex`, or appends when that is null,
 * and resolves to whether the draft changed. The draft must not be edited
 * elsewhere while `isImporting` is true.
 */
interface PageImport {
  isImporting: boolean;
  /** Why the last import added fewer pages than the user chose. */
  importWarning: string | null;
  clearImportWarning(): void;
  importFromCamera(
    capturePhoto: () => Promise<string>,
    retakeIndex: number | null,
  ): Promise<boolean>;
  importFromLibrary(retakeIndex: number | null): Promise<boolean>;
}

export function usePageImport(): PageImport {
  const platform = usePlatform();
  const dispatch = useAppDispatch();
  const pages = useAppSelector(selectDraftPages);
  const [isImporting, setIsImporting] = useState(false);
  const [importWarning, setImportWarning] = useState<string | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function addToDraft(
    newPages: LocalImage[],
    retakeIndex: number | null,
  ): void {
    const nextPages =
      retakeIndex === null
        ? [...pages, ...newPages]
        : pages.map((page, index) =>
            index === retakeIndex ? newPages[0] : page,
          );
    dispatch(setDraftPages(nextPages));
  }

  async function importPhotos(
    getPhotoUris: (pageLimit: number) => Promise<string[]>,
    retakeIndex: number | null,
    failureMessage: string,
  ): Promise<boolean> {
    const pageLimit = retakeIndex === null ? MAX_PAGE_COUNT - pages.length : 1;
    setIsImporting(true);
    setImportWarning(null);
    const photoUris = await getPhotoUris(pageLimit).catch(() => null);
    const result = await convertPhotos(platform, photoUris ?? [], pageLimit);
    setIsImporting(false);
    setImportWarning(
      photoUris === null ? failureMessage : describeSkippedPhotos(result),
    );

    if (!isMounted.current) {
      // The scan was abandoned during compression.
      result.pages.forEach(({ uri }) =>
        platform.fileCache.deleteTemporaryFile(uri),
      );
      return false;
    }
    if (result.pages.length === 0) {
      return false;
    }
    addToDraft(result.pages, retakeIndex);
    return true;
  }

  return {
    isImporting,
    importWarning,
    clearImportWarning: () => setImportWarning(null),
    importFromCamera: (capturePhoto, retakeIndex) =>
      importPhotos(
        async () => [await capturePhoto()],
        retakeIndex,
        'We could not take the photo. Try again.',
      ),
    importFromLibrary: retakeIndex =>
      importPhotos(
        platform.photoLibrary.pickPhotos,
        retakeIndex,
        'We could not open your photos. Try again.',
      ),
  };
}
