import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../src/platform/native/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function collectOnlineStates(reachabilityResults) {
  const onlineStates = [];
  createNetwork('https://api.todoku.test').subscribe(isOnline =>
    onlineStates.push(isOnline),
  );
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  for (const isInternetReachable of reachabilityResults) {
    emitState({ isConnected: true, isInternetReachable });
  }
  return onlineStates;
}

test("reachability is checked against the API's health route", () => {
  createNetwork('https://api.todoku.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.todoku.test/health',
    }),
  );
});

test('a connected phone counts as online while the first check is pending', () => {
  expect(collectOnlineStates([null, true])).toEqual([true]);
});

test('an offline phone stays offline while a new check is pending', () => {
  expect(collectOnlineStates([false, null, false, null, true])).toEqual([
    false,
    true,
  ]);
});
