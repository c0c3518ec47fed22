import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import { App } from '../../App';
import type { Account, Document } from '../../src/api/types';
import { addCalendarDays, getJapanDate } from '../../src/utils/calendarDate';
import { createTestPlatform, TEST_CONFIG } from './createTestPlatform';
import { createAccount } from './fixtures';
import { startTestServer } from './startTestStore';
import type { TestServer } from './testServer';

// Screens wait for real HTTP responses, which can exceed the 1 s default on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Those responses and real timers update the app at any time, so `act` cannot enclose every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

interface AppOptions extends Partial<Pick<TestServer, 'guides' | 'handlers'>> {
  account?: Partial<Account>;
  documents?: Document[];
  usedScanCount?: number;
  platform?: ReturnType<typeof createTestPlatform>;
}

export const PREMIUM_ACCOUNT = createAccount({
  plan: 'premium',
  premiumUntil: '2099-02-07T16:00:00Z',
  subscription: { planId: 'monthly', willRenew: true },
});

export function getDateInDays(dayCount: number) {
  return addCalendarDays(getJapanDate(Date.now()), dayCount);
}

/** Presses the last match, which is the dialog's when one is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  // `fireEventAsync` would wait outside `act` for the promise of an async handler.
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Renders the whole app, signed out, against a stub of the API. */
export async function renderApp({
  account,
  usedScanCount = 0,
  platform = createTestPlatform(),
  ...serverData
}: AppOptions = {}) {
  const server = Object.assign(await startTestServer(), serverData);
  const quota = {
    ...server.account.quota,
    used: usedScanCount,
    resetsOn: getDateInDays(2),
  };
  server.account = createAccount({ ...account, quota });
  const app = (
    <App platform={platform} config={{ ...TEST_CONFIG, apiUrl: server.url }} />
  );

  await renderAsync(app);
  await screen.findByText('Sign in by e-mail code');

  return {
    platform,
    server,
    setOnline: (isOnline: boolean) =>
      act(async () => platform.network.subscribe.mock.lastCall[0](isOnline)),
    async restartApp() {
      await screen.unmountAsync();
      await renderAsync(app);
    },
  };
}

export async function openCodeEntry() {
  await pressControl('Sign in by e-mail code');
  await enterText('E-mail', 'user@example.com');
  await pressControl('Send code');
}

export async function signIn() {
  await openCodeEntry();
  await enterText('Six-digit code', '482719');
  await screen.findByText('Tracker');
}

/** Renders the whole app and signs in, which opens the Tracker. */
export async function renderSignedInApp(options: AppOptions = {}) {
  const context = await renderApp(options);
  await signIn();
  return context;
}
