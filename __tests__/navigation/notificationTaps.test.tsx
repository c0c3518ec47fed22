import { act, screen } from '@testing-library/react-native';

import { createTestPlatform } from '../support/createTestPlatform';
import { createDocument } from '../support/fixtures';
import { pressControl, renderSignedInApp } from '../support/renderApp';

const document = createDocument();

function tapNotification(platform: ReturnType<typeof createTestPlatform>) {
  const [listener] = platform.push.onReceive.mock.lastCall;
  return act(async () => listener({ documentId: document.id }));
}

test('a tap opens its document', async () => {
  const { platform } = await renderSignedInApp({ documents: [document] });

  await tapNotification(platform);

  expect(await screen.findByText(document.summaryEn)).toBeOnTheScreen();
});

test('a tap that launched the app opens its document', async () => {
  const { platform, restartApp } = await renderSignedInApp({
    documents: [document],
  });
  await screen.findByText(document.titleEn);
  platform.push.onReceive.mockImplementationOnce(listener => {
    listener({ documentId: document.id });
    return () => {};
  });

  await restartApp();

  expect(await screen.findByText(document.summaryEn)).toBeOnTheScreen();
});

test('a tap for the open document does not open it twice', async () => {
  const { platform } = await renderSignedInApp({ documents: [document] });
  await tapNotification(platform);

  await tapNotification(platform);
  await pressControl('Back');

  expect(await screen.findByText('Tracker')).toBeOnTheScreen();
});
