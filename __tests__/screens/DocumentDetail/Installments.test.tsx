import { screen } from '@testing-library/react-native';

import { createInstallments } from '../../support/fixtures';
import { openDocument } from '../../support/openDocument';
import { pressControl } from '../../support/renderApp';

const NOTICE = {
  deadline: '2027-02-01',
  amountYen: 9000,
  installments: createInstallments(['2027-02-01', '2027-03-01', '2027-04-01']),
};
const DONE_NOTICE = { ...NOTICE, done: true, doneAt: '2027-01-08T00:00:00Z' };
const LATE_SCANNED_NOTICE = { ...NOTICE, createdAt: '2027-03-15T00:00:00Z' };

function getPaidStates() {
  return screen
    .getAllByRole('checkbox', { name: /^Instalment/ })
    .map(row => row.props.accessibilityState.checked);
}

test('"This instalment" pays only the current one', async () => {
  const { waitForSentEdit } = await openDocument(NOTICE);
  await pressControl('Mark done');

  await pressControl('This instalment');

  expect(await waitForSentEdit()).toEqual({
    installments: [{ id: 'installment-1', paid: true }],
  });
});

test('"All instalments" marks the document done', async () => {
  const { waitForSentEdit } = await openDocument(NOTICE);
  await pressControl('Mark done');

  await pressControl('All instalments');

  expect(await waitForSentEdit()).toEqual({ done: true });
});

test('a done document shows every row as paid', async () => {
  await openDocument(DONE_NOTICE);

  expect(getPaidStates()).toEqual([true, true, true]);
});

test('unticking a row of a done document reopens it with that row unpaid', async () => {
  await openDocument(DONE_NOTICE);

  await pressControl(/^Instalment 2/, 'checkbox');

  expect(getPaidStates()).toEqual([true, false, true]);
  expect(screen.getByText('Mark done')).toBeOnTheScreen();
});

test('Reopen brings back the rows that were unpaid', async () => {
  await openDocument(DONE_NOTICE);

  await pressControl('Reopen');

  expect(getPaidStates()).toEqual([false, false, false]);
});

test('"Already paid?" can mark the rows that were past when scanned', async () => {
  await openDocument(LATE_SCANNED_NOTICE);

  await pressControl('Mark 2 paid');

  expect(getPaidStates()).toEqual([true, true, false]);
});

test('"Not paid yet" answers the question and pays nothing', async () => {
  const { waitForSentEdit } = await openDocument(LATE_SCANNED_NOTICE);

  await pressControl('Not paid yet');

  expect(await waitForSentEdit()).toEqual({ isPastDueConfirmed: true });
});
