import { createContext, useContext, useMemo, type ReactNode } from 'react';

import type { AppConfig } from './appConfig';
import type { PlatformServices } from './platformServices';

interface PlatformContextValue {
  platform: PlatformServices;
  config: AppConfig;
}

const PlatformContext = createContext<PlatformContextValue | null>(null);

export function PlatformProvider({
  platform,
  config,
  children,
}: PlatformContextValue & { children: ReactNode }): ReactNode {
  const value = useMemo(() => ({ platform, config }), [platform, config]);
  return <PlatformContext value={value}>{children}</PlatformContext>;
}

function usePlatformContext(): PlatformContextValue {
  const value = useContext(PlatformContext);
  if (value === null) {
    throw new Error('PlatformContext is null: PlatformProvider is not mounted');
  }
  return value;
}

export function usePlatform(): PlatformServices {
  return usePlatformContext().platform;
}

export function useAppConfig(): AppConfig {
  return usePlatformContext().config;
}
