import { screen } from '@testing-library/react-native';

import { createDocument } from '../../support/fixtures';
import { openDocument } from '../../support/openDocument';
import { enterText, pressControl } from '../../support/renderApp';

const SCAM = {
  isSuspectedScam: true,
  scamIndicators: ['Asks for payment by prepaid card'],
  deadline: null,
  deadlineKind: 'none',
  amountYen: null,
  amountKind: 'none',
};

async function clearFlagOffline() {
  const context = await openDocument(SCAM);
  await context.setOnline(false);
  await pressControl('I checked: not a scam');
  await pressControl('Remove');
  await screen.findByText('You removed the scam warning');
  return context;
}

test('lists the warning signs and does not name the claimed sender', async () => {
  await openDocument(SCAM);

  expect(
    screen.getByText('Asks for payment by prepaid card'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Aoba City Waterworks')).toBeNull();
});

test('the main action dials the consumer hotline', async () => {
  const { platform } = await openDocument(SCAM);

  await pressControl('Call hotline 188');

  expect(platform.systemLinks.openUrl).toHaveBeenCalledWith('tel:188');
});

test('a flag cleared offline says that the values are still to come', async () => {
  await clearFlagOffline();

  expect(
    screen.getByText(/will appear once your phone has synced/),
  ).toBeOnTheScreen();
});

test('the values return once the cleared flag has synced', async () => {
  const { server, setOnline } = await clearFlagOffline();
  server.documents = [createDocument()];

  await setOnline(true);

  expect(
    await screen.findByRole('heading', { name: /^Pay ¥4,820/ }),
  ).toBeOnTheScreen();
});

test('a cleared flag can be restored', async () => {
  await clearFlagOffline();

  await pressControl('Restore warning');

  expect(screen.getByText('This may be a scam')).toBeOnTheScreen();
});

test('saving a note neither changes nor verifies the withheld values', async () => {
  const { waitForSentEdit } = await openDocument(SCAM);
  await pressControl('Edit');
  await enterText('Note', 'Called 188');

  await pressControl('Save');

  expect(await waitForSentEdit()).toEqual({ note: 'Called 188' });
});
