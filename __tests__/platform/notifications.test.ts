import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import {
  createLocalNotifications,
  createPush,
} from '../../src/platform/native/notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TAPPED_NOTIFICATION = {
  id: 'reminder-1',
  data: { documentId: 'document-1' },
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: TAPPED_NOTIFICATION },
};

const scheduledById = new Map();

function createReminder(id, overrides = {}) {
  return {
    id,
    documentId: 'document-1',
    title: 'Electricity bill',
    body: 'Pay today',
    fireAt: new Date(Date.now() + 3_600_000),
    ...overrides,
  };
}

function mockAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  await AsyncStorage.clear();
  scheduledById.clear();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.cancelTriggerNotifications.mockImplementation(async () =>
    scheduledById.clear(),
  );
  notifee.createTriggerNotification.mockImplementation(async notification =>
    scheduledById.set(notification.id, notification),
  );
});

describe('schedule', () => {
  test('the later of two overlapping calls wins', async () => {
    const { replaceSchedule } = createLocalNotifications();

    await Promise.all([
      replaceSchedule([createReminder('old-1'), createReminder('old-2')]),
      replaceSchedule([createReminder('new')]),
    ]);

    expect([...scheduledById.keys()]).toEqual(['new']);
  });

  test('a reminder in the past is skipped', async () => {
    await createLocalNotifications().replaceSchedule([
      createReminder('past', { fireAt: new Date(0) }),
      createReminder('future'),
    ]);

    expect([...scheduledById.keys()]).toEqual(['future']);
  });

  test('a failed call does not block the next one', async () => {
    const { replaceSchedule } = createLocalNotifications();
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error());
    await expect(replaceSchedule([createReminder('first')])).rejects.toThrow();

    await replaceSchedule([createReminder('second')]);

    expect([...scheduledById.keys()]).toEqual(['second']);
  });

  test('markup in a title stays text on Android', async () => {
    await createLocalNotifications().replaceSchedule([
      createReminder('reminder', { title: 'Gas & <b>water' }),
    ]);

    expect(scheduledById.get('reminder').title).toBe('Gas &amp; &lt;b>water');
  });
});

describe('permission on Android', () => {
  test('is undetermined before the first prompt', async () => {
    mockAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await createLocalNotifications().getPermissionStatus()).toBe(
      'undetermined',
    );
  });

  test('is denied after a refused prompt', async () => {
    mockAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await createPush().requestPermission()).toBe('denied');
  });

  test('is denied when the reminder channel is blocked', async () => {
    mockAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await createLocalNotifications().getPermissionStatus()).toBe(
      'denied',
    );
  });
});

describe('taps', () => {
  test('a tap that launched the app reaches a listener that subscribes later', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: TAPPED_NOTIFICATION,
    });
    const push = createPush();
    await new Promise(setImmediate);
    const listener = jest.fn();

    push.onReceive(listener);

    expect(listener.mock.calls).toEqual([[{ documentId: 'document-1' }]]);
  });

  test('a tap that is reported twice is delivered once', async () => {
    const listener = jest.fn();
    createPush().onReceive(listener);

    await notifee.onBackgroundEvent.mock.calls[0][0](PRESS_EVENT);
    await notifee.onForegroundEvent.mock.calls[0][0](PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a dismissal is not a tap', async () => {
    const listener = jest.fn();
    createPush().onReceive(listener);

    await notifee.onForegroundEvent.mock.calls[0][0]({
      ...PRESS_EVENT,
      type: EventType.DISMISSED,
    });

    expect(listener).not.toHaveBeenCalled();
  });
});
