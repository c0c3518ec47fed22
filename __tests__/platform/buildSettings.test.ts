import { spawnSync } from 'node:child_process';

import { readAppConfig } from '../../src/platform/native/buildSettings';

const VALID_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.todoku.test/',
  EXPO_PUBLIC_TERMS_URL: 'https://todoku.test/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://todoku.test/privacy',
};

function loadReleaseBundlerConfig(env) {
  return spawnSync(process.execPath, [require.resolve('../../metro.config')], {
    env,
    encoding: 'utf8',
  });
}

test('a trailing slash is dropped from the API address', () => {
  Object.assign(process.env, VALID_SETTINGS);

  expect(readAppConfig().apiUrl).toBe('https://api.todoku.test');
});

test('a release build accepts https addresses', () => {
  expect(loadReleaseBundlerConfig(VALID_SETTINGS).status).toBe(0);
});

test.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://api.todoku.test'],
  ['EXPO_PUBLIC_TERMS_URL', ''],
  ['EXPO_PUBLIC_PRIVACY_URL', 'https://'],
])('a release build fails and names %s when it is %p', (name, value) => {
  const result = loadReleaseBundlerConfig({ ...VALID_SETTINGS, [name]: value });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${name}=`),
  });
});
