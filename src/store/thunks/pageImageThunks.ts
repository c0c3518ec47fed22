import type { Document } from '../../api/types';
import type {
  PageImage,
  PageImageSize,
} from '../../repositories/pageImageRepository';
import {
  selectDocuments,
  selectIsOffline,
  selectIsSignedIn,
} from '../selectors';
import type { AppThunk } from '../types';

function listPageImages(
  documents: readonly Document[],
  size: PageImageSize,
): PageImage[] {
  return documents.flatMap(document =>
    document.pages.map(page => ({
      documentId: document.id,
      pageId: page.id,
      pageIndex: page.index,
      size,
    })),
  );
}

/** Resolves to a local URI, or to null when `image` is neither saved nor reachable. */
export function loadPageImage(
  image: PageImage,
): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, { repositories }) =>
    repositories.pageImages.loadImage(image).catch(() => null);
}

/**
 * Removes the pages of deleted documents and saves the missing ones in Tracker
 * order. Stops when the documents change, because that starts another run.
 */
export function cachePageImages(): AppThunk {
  return async (dispatch, getState, { repositories }) => {
    const documents = selectDocuments(getState());
    const missingImages = await repositories.pageImages.retainImages([
      ...listPageImages(documents, 'thumbnail'),
      ...listPageImages(documents, 'full'),
    ]);
    for (const image of missingImages) {
      const state = getState();
      const canDownload = selectIsSignedIn(state) && !selectIsOffline(state);
      if (!canDownload || selectDocuments(state) !== documents) {
        return;
      }
      await dispatch(loadPageImage(image));
    }
  };
}
