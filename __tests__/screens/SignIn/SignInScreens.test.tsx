import { screen } from '@testing-library/react-native';

import {
  enterText,
  openCodeEntry,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { createErrorReply } from '../../support/testServer';

const REQUEST_ROUTE = 'POST /auth/email/request';
const VERIFY_ROUTE = 'POST /auth/email/verify';

test('the sixth digit submits the code and opens the Tracker', async () => {
  const { server } = await renderApp();
  await openCodeEntry();

  await enterText('Six-digit code', '012 345');

  await screen.findByText('No documents yet');
  expect(server.getRequests(VERIFY_ROUTE)).toMatchObject([
    { body: { email: 'user@example.com', code: '012345' } },
  ]);
});

test('a malformed address is refused without a request', async () => {
  const { server } = await renderApp();
  await pressControl('Sign in by e-mail code');

  await enterText('E-mail', 'alex@');
  await pressControl('Send code');

  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(server.getRequests(REQUEST_ROUTE)).toEqual([]);
});

test.each([
  [
    'Too many requests. Try again in 3 minutes.',
    createErrorReply(429, 'rate_limited', { retryAfterSeconds: 130 }),
  ],
  [
    'We could not send the e-mail. Try again in a few minutes.',
    createErrorReply(503, 'mail_unavailable'),
  ],
])('a refused code request shows %p', async (message, reply) => {
  await renderApp({ handlers: { [REQUEST_ROUTE]: () => reply } });

  await openCodeEntry();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['That code is not right. You have 4 tries left.', 'code_incorrect', 4],
  ['That code is not right. You have 1 try left.', 'code_incorrect', 1],
  [
    'That code is not right. Send a new code to try again.',
    'code_incorrect',
    0,
  ],
  [
    'That code is no longer valid. Send a new code to try again.',
    'code_expired',
    null,
  ],
])('a refused code shows %p', async (message, code, attemptsLeft) => {
  const reply = createErrorReply(400, code, { attemptsLeft });
  await renderApp({ handlers: { [VERIFY_ROUTE]: () => reply } });
  await openCodeEntry();

  await enterText('Six-digit code', '111111');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('after a lost connection the same code is sent again without retyping', async () => {
  const { server } = await renderApp({
    handlers: { [VERIFY_ROUTE]: () => 'disconnect' },
  });
  await openCodeEntry();
  await enterText('Six-digit code', '482719');
  await screen.findByText(/^We could not connect/);
  server.handlers = {};

  await pressControl('Try again');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('"Send a new code" requests another code', async () => {
  const { server } = await renderApp();
  await openCodeEntry();

  await pressControl('Send a new code');

  await screen.findByText('We sent a new code');
  expect(server.getRequests(REQUEST_ROUTE)).toHaveLength(2);
});
