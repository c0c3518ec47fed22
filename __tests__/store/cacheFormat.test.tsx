// The fixture is what released phones hold. When a test here fails, add a migration.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '../../App';
import openApi from '../../server/openapi.json';
import {
  selectAccount,
  selectDocuments,
  selectGuides,
  syncAll,
} from '../../src/store';
import { createTestPlatform } from '../support/createTestPlatform';
import { pressControl } from '../support/renderApp';
import { startTestServer, startTestStore } from '../support/startTestStore';
import version1 from './cacheFixtures/version1.json';

async function openVersion1Cache({ isOnline = false } = {}) {
  await AsyncStorage.multiSet(Object.entries(version1));
  const platform = createTestPlatform();
  await platform.secureStore.setSessionToken('stored-token');
  const server = await startTestServer();
  server.handlers['GET /guides'] = () => 'disconnect';
  return startTestStore(server, { platform, isOnline });
}

test('the account opens with its unsent edit', async () => {
  const { store } = await openVersion1Cache();

  expect(selectAccount(store.getState())).toMatchObject({
    email: 'cache-fixture@example.com',
    reminderLeadDays: 7,
  });
});

test('the documents open with their unsent edits, deletion and cancellation', async () => {
  const { store } = await openVersion1Cache();

  expect(selectDocuments(store.getState())).toMatchObject([
    { deadline: '2027-01-18', amountYen: 12000, note: 'Ask about the meter' },
    {
      deadline: '2027-03-31',
      amountYen: 31000,
      installments: [{ paid: true }, { paid: false }],
    },
    { status: 'failed', failureReason: { code: 'page_blurry', pageIndex: 1 } },
  ]);
});

test.each([
  ['AccountResponse', selectAccount],
  ['DocumentResponse', state => selectDocuments(state)[0]],
  ['GuideResponse', state => selectGuides(state)[0]],
])(
  'a cached %s has every field of the current API',
  async (schemaName, selectValue) => {
    const { store } = await openVersion1Cache();

    expect(Object.keys(selectValue(store.getState()))).toEqual(
      expect.arrayContaining(openApi.components.schemas[schemaName].required),
    );
  },
);

test('the unsent edits are replayed in order', async () => {
  const { store, server } = await openVersion1Cache({ isOnline: true });

  await store.dispatch(syncAll());

  const editRequests = server.requests.filter(({ route }) =>
    /^(PATCH|DELETE)/.test(route),
  );
  expect(editRequests).toMatchObject([
    { body: { amountYen: 12000, isVerified: true } },
    { body: { installments: [{ paid: true }] } },
    { route: 'DELETE /documents/49d127bf-c581-4505-ad94-61d992d8b837' },
    { route: 'DELETE /uploads/6f1c0b52-7d0e-4a43-9a55-0c1d2e3f4a5b' },
    { route: 'PATCH /me', body: { reminderLeadDays: 7 } },
  ]);
});

test('a cached document and its related guide are shown offline', async () => {
  const { config, platform, stopStore } = await openVersion1Cache();
  await stopStore();
  await renderAsync(<App platform={platform} config={config} />);

  await pressControl(/^Resident tax notice/);
  await pressControl(/How residence tax works/);

  expect(await screen.findByText('Words to look for')).toBeOnTheScreen();
});
