import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

// The toast host is outside the navigator, so footers reach it through this store.
const focusedFooters = new Set<{ height: number }>();
const listeners = new Set<() => void>();

function notifyListeners(): void {
  listeners.forEach(listener => listener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function getFooterHeight(): number {
  return Math.max(0, ...Array.from(focusedFooters, footer => footer.height));
}

/** Publishes `height` while the calling footer's screen is focused. */
export function usePublishFooterHeight(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const footer = { height };
      focusedFooters.add(footer);
      notifyListeners();
      return () => {
        focusedFooters.delete(footer);
        notifyListeners();
      };
    }, [height]),
  );
}

/** Returns the height of the focused screen's footer, or 0 if it has none. */
export function useFooterHeight(): number {
  return useSyncExternalStore(addListener, getFooterHeight);
}
