import { act, screen, waitFor } from '@testing-library/react-native';

import { selectDocuments } from '../../../src/store';
import { createDocument } from '../../support/fixtures';
import { pressControl } from '../../support/renderApp';
import { renderScanFlow, takePhotos } from '../../support/renderScanFlow';
import { createErrorReply } from '../../support/testServer';

const UPLOAD_ROUTE = 'POST /documents';
const ready = createDocument({ id: 'scan' });
const processing = { ...ready, status: 'processing' };

function createFailureReply(code, pageIndex = null) {
  return {
    status: 202,
    body: { ...ready, status: 'failed', failureReason: { code, pageIndex } },
  };
}

/** Submits two pages. Each upload gets the next of `replies`. */
async function submitPages(...replies) {
  const context = await renderScanFlow();
  context.server.documents = [processing];
  context.server.handlers[UPLOAD_ROUTE] = () => replies.shift();
  await takePhotos(2);
  await pressControl('Submit');
  return context;
}

async function submitUntilTimeout() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const context = await submitPages({ status: 202, body: processing });
  await screen.findByText('2 pages uploaded');
  await act(async () => jest.advanceTimersByTime(60_000));
  await screen.findByText(/may still appear in the Tracker/);
  return context;
}

function waitForRoutes({ getRouteNames }, expected) {
  return waitFor(() => expect(getRouteNames()).toEqual(expected));
}

afterEach(() => jest.useRealTimers());

test('a ready document opens directly above the Tracker', async () => {
  const context = await submitPages({ status: 202, body: processing });
  await screen.findByText('2 pages uploaded');

  context.server.documents = [ready];

  await waitForRoutes(context, ['Tracker', 'DocumentDetail']);
});

test('Cancel during the upload withdraws it and keeps the pages', async () => {
  const { server, getPageUris } = await submitPages(new Promise(() => {}));
  await waitFor(() => expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
  const key = server.getRequests(UPLOAD_ROUTE)[0].headers['idempotency-key'];

  await pressControl('Cancel');

  await waitFor(() =>
    expect(server.getRequests(`DELETE /uploads/${key}`)).toHaveLength(1),
  );
  expect(getPageUris()).toHaveLength(2);
});

test('an upload over the quota opens the Paywall above the kept pages', async () => {
  const context = await submitPages(createErrorReply(402, 'quota_exceeded'));

  await waitForRoutes(context, ['Tracker', 'Capture', 'Paywall']);
  expect(context.getPageUris()).toHaveLength(2);
});

test('a failed scan can be tried again', async () => {
  const context = await submitPages(createFailureReply('extraction_failed'), {
    status: 202,
    body: ready,
  });
  await screen.findByText(/It did not use up a scan/);

  await pressControl('Try again');

  await waitForRoutes(context, ['Tracker', 'DocumentDetail']);
});

test('an unanswered upload does not claim that no scan was used', async () => {
  await submitPages('disconnect');

  await screen.findByText(/Check your connection/);
  expect(screen.queryByText(/did not use up a scan/)).toBeNull();
});

test('a rate-limited upload asks the user to wait', async () => {
  await submitPages(createErrorReply(429, 'rate_limited'));

  expect(await screen.findByText(/Wait a few minutes/)).toBeOnTheScreen();
});

describe('an unreadable page', () => {
  test.each([
    ['Page 2 is too blurry to read.', createFailureReply('page_blurry', 1)],
    [
      'Page 1 is too small to read.',
      createErrorReply(422, 'page_too_small', { pageIndex: 0 }),
    ],
    ['This letter has no text we can read.', createFailureReply('no_text')],
  ])('is explained with "%s"', async (expected, reply) => {
    await submitPages(reply);

    await screen.findByText('Retake: text not readable');
    expect(screen.getByText(expected, { exact: false })).toBeOnTheScreen();
  });

  test('is replaced by its retake', async () => {
    const { getPageUris } = await submitPages(
      createFailureReply('page_blurry', 0),
    );
    await screen.findByText('Retake: text not readable');

    await pressControl('Retake page 1');
    await takePhotos(1);

    expect(getPageUris()).toEqual([
      'file:///photo-3.jpg',
      'file:///photo-2.jpg',
    ]);
  });

  test('is replaced by a library photo', async () => {
    const { platform, getPageUris } = await submitPages(
      createFailureReply('page_blurry', 1),
    );
    await screen.findByText('Retake: text not readable');
    platform.photoLibrary.pickPhotos.mockResolvedValue(['picked']);

    await pressControl('Pick from photo library');

    expect(getPageUris()).toEqual(['file:///photo-1.jpg', 'picked.jpg']);
  });
});

describe('after the 60-second timeout', () => {
  test('Try again resumes the same document', async () => {
    const context = await submitUntilTimeout();
    context.server.documents = [ready];

    await pressControl('Try again');

    await waitForRoutes(context, ['Tracker', 'DocumentDetail']);
    expect(context.server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  test('Go to Tracker leaves the scan running', async () => {
    const { store, getRouteNames } = await submitUntilTimeout();

    await pressControl('Go to Tracker');

    expect(getRouteNames()).toEqual(['Tracker']);
    expect(selectDocuments(store.getState())).toEqual([processing]);
  });
});
