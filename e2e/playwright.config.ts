import { defineConfig } from '@playwright/test';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../scripts/paths';
import {
  API_PORT,
  API_URL,
  findChromium,
  HOST,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './support/environment';

const DEV_COMMAND = '.venv/bin/python -m dev';
const BUILD_DIRECTORY = `dist/${PREVIEW_PORT}`;
const STARTUP_TIMEOUT_MS = 600_000;

const serverOptions = {
  cwd: SERVER_DIRECTORY,
  env: SERVER_ENVIRONMENT,
  timeout: STARTUP_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

export default defineConfig({
  testDir: 'tests',
  outputDir: `../test-results/${API_PORT}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The timeouts only end a failing test, so they allow for a busy machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: PREVIEW_URL,
          localStorage: [{ name: 'todoku.dev.apiUrl', value: API_URL }],
        },
      ],
    },
    viewport: { width: 390, height: 844 },
    // Far from Japan, so that a date taken from the phone's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
  // Started in order, so the worker and beat find the migrated database.
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: `${DEV_COMMAND} prepare --reset && ${DEV_COMMAND} api --port ${API_PORT}`,
      url: `${API_URL}/health`,
    },
    { ...serverOptions, name: 'worker', command: `${DEV_COMMAND} worker` },
    { ...serverOptions, name: 'beat', command: `${DEV_COMMAND} beat` },
    {
      name: 'preview',
      command: [
        `npx expo export --platform web --output-dir ${BUILD_DIRECTORY} dev/browser`,
        // Playwright prints stderr, where http.server logs every request.
        `server/.venv/bin/python -m http.server ${PREVIEW_PORT} --bind ${HOST} --directory dev/browser/${BUILD_DIRECTORY} 2>&1`,
      ].join(' && '),
      url: PREVIEW_URL,
      cwd: ROOT_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
