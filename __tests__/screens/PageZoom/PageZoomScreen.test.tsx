import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import { createDocument } from '../../support/fixtures';
import { openDocument } from '../../support/openDocument';
import { pressControl } from '../../support/renderApp';
import { createSourceRegion } from '../../support/sourceRegions';

const [FIRST_PAGE] = createDocument().pages;
const BILL = {
  pages: [FIRST_PAGE, { ...FIRST_PAGE, id: 'second-page', index: 1 }],
  sourceRegions: [
    createSourceRegion({ pageIndex: 1 }),
    createSourceRegion({ field: 'amountYen', printedText: '4,820円' }),
  ],
};

test('opens on the tapped value and translates it', async () => {
  await openDocument(BILL);

  await pressControl(/^On your letter: 令和9年2月1日/);

  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Mon 1 Feb 2027 (Reiwa 9)')).toBeOnTheScreen();
});

test('a thumbnail opens its whole page', async () => {
  await openDocument(BILL);

  await pressControl('Open page 1 of 2');

  expect(screen.getByRole('radio', { name: 'Whole page' })).toBeChecked();
});

test('choosing a value moves to its page', async () => {
  await openDocument(BILL);
  await pressControl('Open page 1 of 2');

  await pressControl('Deadline', 'radio');

  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
});

test('switching page leaves the selected value', async () => {
  await openDocument(BILL);
  await pressControl(/^On your letter: 4,820円/);

  await pressControl('Page 2', 'radio');

  expect(screen.getByRole('radio', { name: 'Whole page' })).toBeChecked();
});

test('an edited value is not presented as the reading of the letter', async () => {
  await openDocument({
    ...BILL,
    amountYen: 12000,
    editedFields: ['amountYen'],
  });

  await pressControl(/^On your letter: 4,820円/);

  expect(
    screen.getByText('You edited this amount. We use ¥12,000.'),
  ).toBeOnTheScreen();
});

test('a page that cannot be downloaded says so', async () => {
  const platform = createTestPlatform();
  platform.fileCache.download.mockRejectedValue(
    new Error('Network is unreachable'),
  );
  await openDocument(BILL, { platform });

  await pressControl('Open page 1 of 2');

  expect(
    await screen.findByText('This page is not on your phone yet'),
  ).toBeOnTheScreen();
});
