import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import * as rowContent from '../../../src/screens/Tracker/services/rowContent';
import { createDocument } from '../../support/fixtures';
import {
  enterText,
  getDateInDays,
  PREMIUM_ACCOUNT,
  pressControl,
  renderSignedInApp,
} from '../../support/renderApp';
import { createErrorReply } from '../../support/testServer';

const DOCUMENTS = [
  createDocument({
    id: 'a',
    titleEn: 'Gas bill',
    done: true,
    doneAt: '2027-01-01T00:00:00Z',
  }),
  createDocument({
    id: 'b',
    titleEn: 'Tax notice',
    deadline: getDateInDays(20),
  }),
  createDocument({
    id: 'c',
    titleEn: 'Water bill',
    deadline: getDateInDays(-1),
  }),
  createDocument({
    id: 'd',
    titleEn: 'Pension slip',
    deadline: getDateInDays(3),
  }),
];

async function findRowLabels() {
  const rows = await screen.findAllByTestId('document-row');
  return rows.map(row => row.props.accessibilityLabel);
}

test('a new account shows the empty state and a full quota', async () => {
  await renderSignedInApp();

  await screen.findByText('No documents yet');
  expect(screen.getByText('Scans left this month: 10/10')).toBeOnTheScreen();
});

test('rows are sorted by due state and carry its badge', async () => {
  await renderSignedInApp({ documents: DOCUMENTS });

  expect(await findRowLabels()).toEqual([
    expect.stringMatching(/^Water bill.*Overdue$/),
    expect.stringMatching(/^Pension slip.*Due soon$/),
    expect.stringMatching(/^Tax notice.*Upcoming$/),
    expect.stringMatching(/^Gas bill.*Done$/),
  ]);
});

test('the Done chip hides open documents', async () => {
  await renderSignedInApp({ documents: DOCUMENTS });

  await pressControl('Done', 'radio');

  expect(await findRowLabels()).toEqual([expect.stringMatching(/^Gas bill/)]);
});

test('search ignores the selected chip', async () => {
  await renderSignedInApp({ documents: DOCUMENTS });
  await pressControl('Done', 'radio');

  await pressControl('Search');
  await enterText('Search documents', 'tax');

  expect(await findRowLabels()).toEqual([expect.stringMatching(/^Tax notice/)]);
});

test('dragging the search results dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderSignedInApp({ documents: DOCUMENTS });
  await pressControl('Search');
  dismissKeyboard.mockClear();

  fireEvent(screen.getByTestId('tracker-list'), 'scrollBeginDrag');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a premium account has no scan counter', async () => {
  await renderSignedInApp({ account: PREMIUM_ACCOUNT, documents: DOCUMENTS });

  await screen.findByText('Total to pay');
  expect(screen.queryByText(/Scans left/)).toBeNull();
});

test('Scan opens the Paywall when no scans are left', async () => {
  await renderSignedInApp({ usedScanCount: 10 });

  await pressControl('Scan');

  expect(
    await screen.findByText('Unlimited scans with Premium'),
  ).toBeOnTheScreen();
});

test('offline shows the banner and disables Scan', async () => {
  const { setOnline } = await renderSignedInApp({ documents: DOCUMENTS });
  await screen.findByText('Water bill');

  await setOnline(false);

  expect(screen.getByText('Offline — showing saved copies')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan' })).toBeDisabled();
});

test('a failed first load can be retried', async () => {
  const handlers = {
    'GET /documents': () => createErrorReply(500, 'internal_error'),
  };
  const { server } = await renderSignedInApp({
    documents: DOCUMENTS,
    handlers,
  });
  await screen.findByText('Could not load your documents');
  server.handlers = {};

  await pressControl('Try again');

  expect(await screen.findByText('Water bill')).toBeOnTheScreen();
});

test('pull to refresh shows a document from another phone', async () => {
  const { server } = await renderSignedInApp();
  await screen.findByText('No documents yet');
  server.documents = DOCUMENTS;

  const { refreshControl } = screen.getByTestId('tracker-list').props;
  await act(refreshControl.props.onRefresh);

  expect(screen.getByText('Water bill')).toBeOnTheScreen();
});

test.each([
  ['failed', 'Dismiss'],
  ['processing', 'Cancel scan'],
])('a %s scan is deleted with %p', async (status, label) => {
  const { server } = await renderSignedInApp({
    documents: [createDocument({ status })],
  });

  await pressControl(label);

  await waitFor(() => expect(server.documents).toEqual([]));
});

test('an offline phone does not cancel a scan that may have finished', async () => {
  const { setOnline } = await renderSignedInApp({
    documents: [createDocument({ status: 'processing' })],
  });
  await screen.findByText('Reading your letter');
  await setOnline(false);

  await pressControl('Cancel scan');

  expect(screen.getByText(/^This scan may have finished/)).toBeOnTheScreen();
  expect(screen.getByText('Reading your letter')).toBeOnTheScreen();
});

describe('with 1,000 documents', () => {
  const documents = Array.from({ length: 1000 }, (_, index) =>
    createDocument({
      id: `document-${index}`,
      titleEn: `Bill ${index}`,
      pages: [],
    }),
  );

  test('only the first rows are mounted', async () => {
    await renderSignedInApp({ documents });

    expect((await findRowLabels()).length).toBeLessThan(30);
  });

  test('ticking a step re-renders no other row', async () => {
    const { server } = await renderSignedInApp({ documents });
    await pressControl(/^Bill 0,/);
    const describeRow = jest.spyOn(rowContent, 'describeRow');

    await pressControl(/Keep the receipt/, 'checkbox');
    await waitFor(() =>
      expect(server.documents[0].nextSteps[0].checked).toBe(true),
    );

    const renderedIds = describeRow.mock.calls.map(([document]) => document.id);
    expect(new Set(renderedIds)).toEqual(new Set(['document-0']));
  });
});
