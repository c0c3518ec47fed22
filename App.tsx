import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from './src/components/ThemeProvider';
import { showToast, ToastHost } from './src/components/Toast';
import { AppNavigator } from './src/navigation/AppNavigator';
import {
  type AppConfig,
  PlatformProvider,
  type PlatformServices,
} from './src/platform';
import { StoreProvider } from './src/store';

interface AppProps {
  platform: PlatformServices;
  config: AppConfig;
}

export function App({ platform, config }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <PlatformProvider platform={platform} config={config}>
        <StoreProvider showMessage={showToast}>
          <ThemeProvider>
            <AppNavigator />
            <ToastHost />
          </ThemeProvider>
        </StoreProvider>
      </PlatformProvider>
    </GestureHandlerRootView>
  );
}
