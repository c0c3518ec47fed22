import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig(testConfig, {
  testDir: 'screenshots',
  // `toHaveScreenshot` waits for two identical frames. It saves each image and compares none.
  snapshotPathTemplate: '../screenshots/{arg}{ext}',
  updateSnapshots: 'all',
  quiet: true,
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
