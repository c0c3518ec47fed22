import * as Sentry from '@sentry/react-native';
import { AxiosError, AxiosHeaders } from 'axios';
import { NativeModules } from 'react-native';

import { startCrashReporting } from '../../src/platform/native/crashReporting';

// The real JavaScript SDK runs; only its native module, which sends the data, is replaced.
jest.mock('@sentry/react-native', () => {
  require('react-native').NativeModules.RNSentry = {
    addBreadcrumb: jest.fn(),
    addListener: jest.fn(),
    captureEnvelope: jest.fn(async () => true),
    closeNativeSdk: jest.fn(async () => {}),
    disableNativeFramesTracking: jest.fn(),
    fetchModules: async () => null,
    fetchNativeDeviceContexts: async () => ({
      contexts: { device: { model: 'iPhone17,1', name: 'alex@example.com' } },
    }),
    fetchNativeRelease: async () => ({
      id: 'app.todoku',
      version: '1.2.0',
      build: '7',
    }),
    fetchNativeSdkInfo: async () => null,
    initNativeSdk: jest.fn(async () => true),
    removeListeners: jest.fn(),
    setContext: jest.fn(),
    setTag: jest.fn(),
  };
  // The SDK starts an interval on import, which would keep Jest running.
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const DSN = 'http://key@127.0.0.1/1';
const SECRETS = {
  'document text': '市民税・県民税 納税通知書',
  image: 'data:image/jpeg;base64,/9j/4AAQSkZJRg',
  address: 'alex@example.com',
  token: 'eyJhbGciOiJIUzI1NiJ9.c2Vzc2lvbg.c2lnbmF0dXJl',
};
const nativeSdk = NativeModules.RNSentry;

async function captureEnvelope(error, context = {}) {
  Sentry.captureException(error, context);
  await Sentry.flush();
  expect(nativeSdk.captureEnvelope).toHaveBeenCalledTimes(1);
  return Buffer.from(
    nativeSdk.captureEnvelope.mock.calls[0][0],
    'base64',
  ).toString();
}

async function captureEvent(error) {
  const envelope = await captureEnvelope(error);
  return JSON.parse(envelope.split('\n')[2]);
}

beforeEach(() => nativeSdk.captureEnvelope.mockClear());

test('crash reporting is off without a DSN', () => {
  startCrashReporting('');

  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeAll(() => startCrashReporting(DSN));
  afterAll(() => Sentry.close());

  test.each(Object.entries(SECRETS))(
    'no %s reaches an event',
    async (_name, secret) => {
      const cause = new AxiosError(secret, 'ERR_BAD_REQUEST', {
        data: secret,
        headers: new AxiosHeaders({ Authorization: secret }),
      });
      Sentry.addBreadcrumb({ message: secret, data: { secret } });

      const envelope = await captureEnvelope(
        new Error(`Unexpected value:\n${secret}`, { cause }),
        {
          contexts: { document: { secret } },
          extra: { secret },
          tags: { secret },
          user: { email: secret },
        },
      );

      expect(envelope).not.toContain(secret);
    },
  );

  test('no breadcrumb reaches a native crash report', () => {
    Sentry.addBreadcrumb({ message: SECRETS.address });

    expect(nativeSdk.addBreadcrumb).not.toHaveBeenCalled();
    expect(nativeSdk.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({ maxBreadcrumbs: 0 }),
    );
  });

  test('an event carries the release of the native build', async () => {
    const event = await captureEvent(new Error());

    expect(event).toMatchObject({ release: 'app.todoku@1.2.0+7', dist: '7' });
  });

  test('an event keeps the error type and stack positions', async () => {
    const event = await captureEvent(new TypeError());

    const [exception] = event.exception.values;
    expect(exception.type).toBe('TypeError');
    expect(exception.stacktrace.frames.at(-1)).toMatchObject({
      lineno: expect.any(Number),
    });
  });
});
