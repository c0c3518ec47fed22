import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type PropsWithChildren,
  type ReactElement,
  useMemo,
  useState,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { Screen } from '../components/Screen';
import { DarkThemeProvider } from '../components/ThemeProvider';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { DocumentDetailScreen } from '../screens/DocumentDetail/DocumentDetailScreen';
import { EditFieldsScreen } from '../screens/EditFields/EditFieldsScreen';
import { GuideDetailScreen } from '../screens/Guides/GuideDetailScreen';
import { GuideListScreen } from '../screens/Guides/GuideListScreen';
import { PageZoomScreen } from '../screens/PageZoom/PageZoomScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ProcessingScreen } from '../screens/Processing/ProcessingScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { CodeEntryScreen } from '../screens/SignIn/CodeEntryScreen';
import { EmailEntryScreen } from '../screens/SignIn/EmailEntryScreen';
import { TrackerScreen } from '../screens/Tracker/TrackerScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { selectSessionStatus, useAppSelector } from '../store';
import { useTheme } from '../theme';
import { createNavigationTheme } from './navigationTheme';
import type { RootStackParamList } from './types';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderDarkLayout({ children }: PropsWithChildren): ReactElement {
  return <DarkThemeProvider>{children}</DarkThemeProvider>;
}

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationTaps(navigationRef, isReady && sessionStatus === 'signedIn');

  if (sessionStatus === 'restoring') {
    return <Screen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {sessionStatus === 'signedIn' ? (
          <>
            <Stack.Screen name="Tracker" component={TrackerScreen} />
            <Stack.Screen
              name="Processing"
              component={ProcessingScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen
              name="DocumentDetail"
              component={DocumentDetailScreen}
            />
            <Stack.Screen name="EditFields" component={EditFieldsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            {/* These slide up but stay stack cards: an iOS modal would cover toasts. */}
            <Stack.Group
              screenOptions={{
                animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              }}
            >
              <Stack.Screen
                name="Capture"
                component={CaptureScreen}
                layout={renderDarkLayout}
              />
              <Stack.Screen
                name="PageZoom"
                component={PageZoomScreen}
                layout={renderDarkLayout}
              />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </>
        )}
        {/* The key closes an open guide when the session starts or ends. */}
        <Stack.Group navigationKey={sessionStatus}>
          <Stack.Screen name="GuideList" component={GuideListScreen} />
          <Stack.Screen name="GuideDetail" component={GuideDetailScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
