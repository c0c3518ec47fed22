/** The only module that imports Notifee, which is archived and will need replacing. */
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { artworkColors } from '../../theme';
import { createSerialRunner } from '../../utils/serialRunner';
import type {
  LocalNotifications,
  ScheduledNotification,
} from '../localNotifications';
import type { Push } from '../push';
import type { PermissionStatus } from '../types';
import { createTapDispatcher } from './tapDispatcher';

const CHANNEL_ID = 'deadline-reminders';
const HAS_PROMPTED_STORAGE_KEY = 'notifications:hasPrompted';

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android also reports DENIED before its prompt has ever been shown.
    const hasPrompted =
      Platform.OS === 'ios' ||
      (await AsyncStorage.getItem(HAS_PROMPTED_STORAGE_KEY)) !== null;
    return hasPrompted ? 'denied' : 'undetermined';
  }
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

async function requestPermission(): Promise<PermissionStatus> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_PROMPTED_STORAGE_KEY, 'true');
  return getPermissionStatus();
}

async function scheduleNotification({
  id,
  documentId,
  title,
  body,
  fireAt,
}: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      // Android renders both fields as HTML.
      title: Platform.OS === 'android' ? escapeHtml(title) : title,
      body: Platform.OS === 'android' ? escapeHtml(body) : body,
      data: { documentId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: artworkColors.indigo,
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // Fires in Doze mode, and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

async function replaceSchedule(
  notifications: ScheduledNotification[],
): Promise<void> {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Deadline reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  for (const notification of notifications) {
    // Notifee throws for a timestamp that is not in the future.
    if (notification.fireAt > new Date()) {
      await scheduleNotification(notification);
    }
  }
}

export function createLocalNotifications(): LocalNotifications {
  // An interleaved older schedule would restore reminders that a newer one canceled.
  const runSerially = createSerialRunner();

  return {
    getPermissionStatus,
    replaceSchedule: notifications =>
      runSerially(() => replaceSchedule(notifications)),
    cancelAll: () => runSerially(() => notifee.cancelAllNotifications()),
  };
}

/** Call at startup, outside React: Android delivers background events without mounting the app. */
export function createPush(): Push {
  const { dispatchTap, subscribe } = createTapDispatcher();

  function handleTap(notification: Notification | undefined): void {
    const documentId = notification?.data?.documentId;
    if (notification?.id !== undefined && typeof documentId === 'string') {
      dispatchTap(notification.id, { documentId });
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(launch => handleTap(launch?.notification));

  return {
    requestPermission,
    // No remote push service is connected.
    getToken: async () => null,
    onReceive: subscribe,
  };
}
