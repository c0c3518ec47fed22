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
    persistStore(store, null, () => setIsCacheLoaded(true));
  }, [store]);

  useEffect(
    () => (isCacheLoaded ? startEffects(store, platform.network) : undefined),
    [isCacheLoaded, platform, store],
  );

  return <Provider store={store}>{children}</Provider>;
}
