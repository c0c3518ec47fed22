import { screen, waitFor } from '@testing-library/react-native';

import { createDocument } from '../../support/fixtures';
import { openDocument } from '../../support/openDocument';
import { pressControl } from '../../support/renderApp';

test('shows each glossary term with its reading, meaning and context', async () => {
  const term = {
    termJa: '納期限',
    reading: 'のうきげん · nōkigen',
    meaningEn: 'Payment deadline',
    contextEn: 'A late charge starts after it.',
  };

  await openDocument({ glossary: [{ id: 'term-1', ...term }] });

  for (const text of Object.values(term)) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('ticking a step sends it by id', async () => {
  const { waitForSentEdit } = await openDocument();

  await pressControl('Step 1: Keep the receipt.', 'checkbox');

  expect(await waitForSentEdit()).toEqual({
    nextSteps: [{ id: 'document-1-step', checked: true }],
  });
});

test('Mark done applies at once while offline', async () => {
  const { setOnline } = await openDocument();
  await setOnline(false);

  await pressControl('Mark done');

  expect(screen.getByText('Paid ¥4,820')).toBeOnTheScreen();
});

test('Reopen clears done', async () => {
  const { waitForSentEdit } = await openDocument({
    done: true,
    doneAt: '2027-01-08T00:00:00Z',
  });

  await pressControl('Reopen');

  expect(await waitForSentEdit()).toEqual({ done: false });
});

test('Delete names what it removes before removing anything', async () => {
  const { server } = await openDocument();

  await pressControl('Delete');

  expect(
    screen.getByText(
      '“Water bill”, its page and its reminders will be removed for good.',
    ),
  ).toBeOnTheScreen();
  expect(server.documents).toHaveLength(1);
});

test('a confirmed Delete removes the document and returns to the Tracker', async () => {
  const { server } = await openDocument();
  await pressControl('Delete');

  await pressControl('Delete');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  await waitFor(() => expect(server.documents).toEqual([]));
});

test('a possible duplicate links to the done document that it repeats', async () => {
  const paidBill = createDocument({
    id: 'paid',
    done: true,
    doneAt: '2026-12-26T00:00:00Z',
  });
  await openDocument({}, { documents: [paidBill] });

  await pressControl('Open the other letter');

  expect(screen.getByText(/Marked done on Sat 26 Dec 2026/)).toBeOnTheScreen();
});

test('a related guide opens', async () => {
  const guide = {
    id: 'paying-bills',
    slug: 'paying-bills',
    title: 'Paying bills',
    topic: 'other',
    summary: 'Where to pay.',
    keywords: [],
    bodyMarkdown: 'Take the slip to a convenience store.',
    sourceName: 'Aoba City',
    sourceUrl: 'https://example.com/bills',
    sourceDate: null,
    lastCheckedAt: '2027-01-05',
    updatedAt: '2027-01-05T00:00:00Z',
  };
  await openDocument({ guideIds: [guide.id] }, { guides: [guide] });

  await pressControl(new RegExp(guide.title));

  expect(await screen.findByText(guide.bodyMarkdown)).toBeOnTheScreen();
});

test('an urgent letter says so', async () => {
  await openDocument({ isUrgent: true });

  expect(screen.getByText('This letter is urgent')).toBeOnTheScreen();
});

test('a processing document has no actions', async () => {
  await openDocument({ status: 'processing' });

  expect(
    screen.getByRole('heading', { name: 'Reading your letter' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Mark done')).toBeNull();
});

test('a failed scan can be dismissed', async () => {
  const { server } = await openDocument({
    status: 'failed',
    failureReason: { code: 'page_blurry', pageIndex: 0 },
  });

  await pressControl('Dismiss scan');

  await waitFor(() => expect(server.documents).toEqual([]));
});

test('a document deleted on another phone says so', async () => {
  const { server, setOnline } = await openDocument();
  await setOnline(false);
  server.documents = [];

  await setOnline(true);

  expect(
    await screen.findByText('This document is no longer here'),
  ).toBeOnTheScreen();
});
