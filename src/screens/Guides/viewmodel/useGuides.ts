import { useCallback, useEffect, useState } from 'react';

import type { Guide } from '../../../api/types';
import {
  refreshGuides,
  selectGuides,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

export interface GuideLoading {
  loadState: 'loading' | 'failed' | 'loaded';
  reloadGuides: () => void;
}

/** Returns the saved guides at once, and refreshes them when the screen opens. */
export function useGuides(): GuideLoading & { guides: Guide[] } {
  const dispatch = useAppDispatch();
  const guides = useAppSelector(selectGuides);
  const [loadState, setLoadState] =
    useState<GuideLoading['loadState']>('loading');

  const reloadGuides = useCallback(async () => {
    setLoadState('loading');
    const hasSucceeded = await dispatch(refreshGuides());
    setLoadState(hasSucceeded ? 'loaded' : 'failed');
  }, [dispatch]);

  useEffect(() => {
    reloadGuides();
  }, [reloadGuides]);

  return { guides, loadState, reloadGuides };
}
