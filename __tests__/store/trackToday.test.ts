import { AppState } from 'react-native';

import { selectToday } from '../../src/store';
import { createStore } from '../../src/store/createStore';
import { trackToday } from '../../src/store/effects/trackToday';
import { createTestPlatform, TEST_CONFIG } from '../support/createTestPlatform';

let store;
let stopTracking;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T23:59:00+09:00') });
  store = createStore(createTestPlatform(), TEST_CONFIG, jest.fn());
  stopTracking = trackToday(store);
});

afterEach(() => {
  stopTracking();
  jest.useRealTimers();
});

test('today changes at midnight in Japan', () => {
  jest.advanceTimersByTime(60_000);

  expect(selectToday(store.getState())).toBe('2027-01-09');
});

test('today changes on return to the foreground', () => {
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  jest.setSystemTime(new Date('2027-01-12T08:00:00+09:00'));

  onChange('active');

  expect(selectToday(store.getState())).toBe('2027-01-12');
});
