import type { Page } from '@playwright/test';

import type { DevSettings } from '../../dev/settings';
import type { Fixtures } from '../support/fixtures';
import type { Seed } from '../support/seeds';

type StepContext = Pick<Fixtures, 'account' | 'app' | 'phone'> & { page: Page };

/** An action, or the name of a button to tap. */
export type Step =
  string | RegExp | ((context: StepContext) => Promise<unknown>);

export function runStep(step: Step, context: StepContext): Promise<unknown> {
  return typeof step === 'function'
    ? step(context)
    : context.app.tapButton(step);
}

export const signIn: Step = ({ app }) => app.signIn();
export const startScan: Step = ({ app }) => app.tapScan();
export const goOffline: Step = ({ phone }) => phone.goOffline();
export const startPremium: Step = ({ account }) => account.startPremium();

export function addDocuments(...seeds: Seed[]): Step {
  return ({ account }) => account.addDocuments(seeds);
}

export function setUsedScanCount(usedCount: number): Step {
  return ({ account }) => account.setUsedScanCount(usedCount);
}

export function updateSettings(settings: Partial<DevSettings>): Step {
  return ({ phone }) => phone.updateSettings(settings);
}

export function failRequests(pathGlob: string): Step {
  return ({ phone }) => phone.failRequests(pathGlob);
}

export function stallRequests(pathGlob: string): Step {
  return ({ phone }) => phone.stallRequests(pathGlob);
}

export function fillField(name: string, text: string): Step {
  return ({ app }) => app.getField(name).fill(text);
}

export function waitForText(text: string): Step {
  return ({ app }) => app.getText(text).waitFor();
}
