import { waitFor } from '@testing-library/react-native';

import { editDocument } from '../../src/store';
import { createTestPlatform } from '../support/createTestPlatform';
import { createDocument } from '../support/fixtures';
import { startSignedInStore } from '../support/startTestStore';

const bill = createDocument({ id: 'bill', deadline: '2099-02-10' });

function getScheduledIds(platform) {
  const [schedule] = platform.localNotifications.replaceSchedule.mock.lastCall;
  return schedule.map(({ id }) => id);
}

function createUnpromptedPlatform() {
  const platform = createTestPlatform();
  platform.localNotifications.getPermissionStatus.mockResolvedValue(
    'undetermined',
  );
  return platform;
}

test('an offline deadline edit moves the reminders', async () => {
  const { store, platform, setOnline } = await startSignedInStore([bill]);
  setOnline(false);

  store.dispatch(editDocument('bill', { deadline: '2099-03-20' }));

  await waitFor(() =>
    expect(getScheduledIds(platform)).toEqual([
      'bill:2099-03-20:2099-03-17',
      'bill:2099-03-20:2099-03-20',
    ]),
  );
});

test('marking a document done cancels its reminders', async () => {
  const { store, platform } = await startSignedInStore([bill]);
  await waitFor(() => expect(getScheduledIds(platform)).toHaveLength(2));

  store.dispatch(editDocument('bill', { done: true }));

  await waitFor(() => expect(getScheduledIds(platform)).toEqual([]));
});

test('a phone with a registered push token schedules nothing', async () => {
  const platform = createTestPlatform();
  platform.push.getToken.mockResolvedValue('push-token');

  const { server } = await startSignedInStore([bill], platform);

  await waitFor(() => expect(server.account.hasPushToken).toBe(true));
  await waitFor(() => expect(getScheduledIds(platform)).toEqual([]));
});

test('permission is not requested before there is a deadline', async () => {
  const platform = createUnpromptedPlatform();

  await startSignedInStore([{ ...bill, deadline: null }], platform);

  expect(platform.push.requestPermission).not.toHaveBeenCalled();
});

test('permission is requested at the first deadline', async () => {
  const platform = createUnpromptedPlatform();

  await startSignedInStore([bill], platform);

  await waitFor(() =>
    expect(platform.push.requestPermission).toHaveBeenCalledTimes(1),
  );
});

test('the first reminders are scheduled only after permission is granted', async () => {
  const platform = createUnpromptedPlatform();
  let idsAtPrompt;
  platform.push.requestPermission.mockImplementation(async () => {
    idsAtPrompt = getScheduledIds(platform);
    return 'granted';
  });

  await startSignedInStore([bill], platform);

  await waitFor(() => expect(getScheduledIds(platform)).toHaveLength(2));
  expect(idsAtPrompt).toEqual([]);
});
