import { readAppConfig } from '../../src/platform/native/buildSettings';

beforeEach(() => {
  process.env.EXPO_PUBLIC_TERMS_URL = 'https://todoku.test/terms';
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://todoku.test/privacy';
});

test('a trailing slash is dropped from the API address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.todoku.test/';

  expect(readAppConfig().apiUrl).toBe('https://api.todoku.test');
});

test.each(['', 'http://api.todoku.test'])(
  'the API address "%s" is refused by name',
  apiUrl => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(readAppConfig).toThrow(`EXPO_PUBLIC_API_URL=${apiUrl} must be`);
  },
);
