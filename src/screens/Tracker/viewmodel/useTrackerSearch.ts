import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

export interface TrackerSearch {
  /** Null while the search field is closed. */
  query: string | null;
  changeQuery: (query: string) => void;
  openSearch: () => void;
  closeSearch: () => void;
}

export function useTrackerSearch(): TrackerSearch {
  const [query, setQuery] = useState<string | null>(null);
  const isOpen = query !== null;

  // The Tracker is the root screen, so Android's back button would otherwise leave the app.
  useFocusEffect(
    useCallback(() => {
      if (!isOpen) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setQuery(null);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isOpen]),
  );

  return {
    query,
    changeQuery: setQuery,
    openSearch: () => setQuery(''),
    closeSearch: () => setQuery(null),
  };
}
