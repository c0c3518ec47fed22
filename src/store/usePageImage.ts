import { useCallback, useEffect, useState } from 'react';

import type { Page } from '../api/types';
import type { PageImageSize } from '../repositories/pageImageRepository';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectIsOffline } from './selectors';
import { loadPageImage } from './thunks/pageImageThunks';

export interface PageImageState {
  /** Null while loading and after a failure. */
  uri: string | null;
  hasFailed: boolean;
  retryLoad(): void;
}

/** Loads a page from the phone's cache or the server, and again on reconnecting. */
export function usePageImage(
  documentId: string,
  { id: pageId, index: pageIndex }: Page,
  size: PageImageSize,
): PageImageState {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ key: string; uri: string | null }>();
  const key = `${pageId}:${size}:${retryCount}`;

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadPageImage({ documentId, pageId, pageIndex, size })).then(
      uri => isCurrent && setResult({ key, uri }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, documentId, isOffline, key, pageId, pageIndex, size]);

  const retryLoad = useCallback(() => setRetryCount(count => count + 1), []);
  const isSettled = result?.key === key;
  const uri = isSettled ? result.uri : null;
  return { uri, hasFailed: isSettled && uri === null, retryLoad };
}
