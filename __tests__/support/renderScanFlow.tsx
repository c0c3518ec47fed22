import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ThemeProvider } from '../../src/components/ThemeProvider';
import { PlatformProvider } from '../../src/platform';
import { CaptureScreen } from '../../src/screens/Capture/CaptureScreen';
import { ProcessingScreen } from '../../src/screens/Processing/ProcessingScreen';
import { selectDraftPages } from '../../src/store';
import { createTestPlatform } from './createTestPlatform';
import { pressControl } from './renderApp';
import { startSignedInStore } from './startTestStore';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Photo N becomes the page `file:///photo-N.jpg`. */
export async function takePhotos(photoCount: number) {
  for (let index = 0; index < photoCount; index++) {
    await pressControl('Take photo');
  }
}

/** Opens Capture over the real store. The screens that a scan leads to are empty. */
export async function renderScanFlow(platform = createTestPlatform()) {
  const context = await startSignedInStore([], platform);
  const navigationRef = createNavigationContainerRef();

  await renderAsync(
    <GestureHandlerRootView>
      <PlatformProvider platform={platform} config={context.config}>
        <Provider store={context.store}>
          <ThemeProvider>
            <NavigationContainer
              ref={navigationRef}
              initialState={{
                routes: [{ name: 'Tracker' }, { name: 'Capture' }],
              }}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tracker" component={EmptyScreen} />
                <Stack.Screen name="Capture" component={CaptureScreen} />
                <Stack.Screen name="Processing" component={ProcessingScreen} />
                <Stack.Screen name="DocumentDetail" component={EmptyScreen} />
                <Stack.Screen name="Paywall" component={EmptyScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </ThemeProvider>
        </Provider>
      </PlatformProvider>
    </GestureHandlerRootView>,
  );

  return {
    ...context,
    getDeletedUris: () =>
      platform.fileCache.deleteTemporaryFile.mock.calls.flat(),
    getPageUris: () =>
      selectDraftPages(context.store.getState()).map(page => page.uri),
    getRouteNames: () =>
      navigationRef.getRootState().routes.map(route => route.name),
  };
}
