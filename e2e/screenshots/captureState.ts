import type { Page } from '@playwright/test';

import { SCAN_TIMEOUT_MS } from '../support/app';
import { expect, test } from '../support/fixtures';
import { runStep, type Step } from './steps';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

interface CaptureOptions {
  /** Extends the viewport until nothing scrolls. */
  isFullLength?: boolean;
  /** Repeats the last step for each image, because a toast disappears. */
  isToast?: boolean;
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function extendViewport(page: Page) {
  // A virtualized list mounts more rows as the viewport grows.
  await expect
    .poll(async () => {
      const { width, height } = page.viewportSize();
      const overflow = await measureScrollOverflow(page);
      await page.setViewportSize({ width, height: height + overflow });
      return overflow;
    })
    .toBe(0);
}

/** Runs `steps` from Welcome, waits for `expectedText`, and saves the screen in each variant. */
export function captureState(
  name: string,
  steps: Step[],
  expectedText: string | RegExp,
  { isFullLength, isToast }: CaptureOptions = {},
) {
  test(name, async ({ account, app, page, phone }) => {
    const context = { account, app, page, phone };
    for (const step of steps) {
      await runStep(step, context);
    }
    await expect(app.getText(expectedText).first()).toBeVisible({
      timeout: SCAN_TIMEOUT_MS,
    });

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      if (isFullLength) {
        await extendViewport(page);
      }
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        if (isToast) {
          await runStep(steps.at(-1), context);
        }
        await expect(page).toHaveScreenshot([
          `${viewport.width}-${colorScheme}`,
          `${name}.png`,
        ]);
      }
    }
  });
}
