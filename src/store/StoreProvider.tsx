import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';

import { useAppConfig, usePlatform } from '../platform';
import { createStore } from './createStore';
import { startEffects } from './effects/startEffects';

interface StoreProviderProps {
  showMessage(message: string): void;
  children: ReactNode;
}

/** The session status stays `restoring` until the cache has loaded. */
export function StoreProvider({
  showMessage,
  children,
}: StoreProviderProps): ReactNode {
  const platform = usePlatform();
  const config = useAppConfig();
  const [store] = useState(() => createStore(platform, config, showMessage));
  const [isCacheLoaded, setIsCacheLoaded] = useState(false);

  useEffect(() => {
    const persistor = persistStore(store, null, () => setIsCacheLoaded(true));
    // Android remounts the app when it recreates the activity. A late response to
    // this store must not overwrite the cache of the next one.
    return () => persistor.pause();
  }, [store]);

  useEffect(
    () => (isCacheLoaded ? startEffects(store, platform.network) : undefined),
    [isCacheLoaded, platform, store],
  );

  return <Provider store={store}>{children}</Provider>;
}
