import { screen } from '@testing-library/react-native';

import {
  createTestPlatform,
  TEST_CONFIG,
} from '../../support/createTestPlatform';
import {
  PREMIUM_ACCOUNT,
  pressControl,
  renderSignedInApp,
} from '../../support/renderApp';
import { createErrorReply } from '../../support/testServer';

const RECEIPT_ROUTE = 'POST /billing/receipts';
const BUY_YEARLY = 'Buy yearly for ¥3,800';

const PLANS = [
  { id: 'monthly', displayPrice: '¥480', price: 480, currency: 'JPY' },
  { id: 'yearly', displayPrice: '¥3,800', price: 3800, currency: 'JPY' },
];

async function renderPaywall(plans = PLANS) {
  const platform = createTestPlatform();
  platform.billing.getPlans.mockResolvedValue(plans);
  platform.billing.buy.mockResolvedValue({
    outcome: 'purchased',
    receipt: 'receipt-1',
  });
  const handlers = {
    [RECEIPT_ROUTE]: () => ({ status: 200, body: PREMIUM_ACCOUNT }),
  };
  const context = await renderSignedInApp({
    platform,
    handlers,
    usedScanCount: 10,
  });
  await screen.findByText('No documents yet');
  await pressControl('Scan');
  return context;
}

test('buying the selected plan goes on to Capture', async () => {
  const { platform } = await renderPaywall();

  await pressControl(/Monthly/, 'radio');
  await pressControl('Buy monthly for ¥480');

  expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
  expect(platform.billing.buy).toHaveBeenCalledWith('monthly');
});

test('a second press during a purchase buys nothing', async () => {
  const { platform } = await renderPaywall();
  platform.billing.buy.mockReturnValue(new Promise(() => {}));

  await pressControl(BUY_YEARLY);
  await pressControl(BUY_YEARLY);

  expect(platform.billing.buy).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase did not go through'],
])('a %s purchase shows %p', async (outcome, message) => {
  const { platform } = await renderPaywall();
  platform.billing.buy.mockResolvedValue({ outcome });

  await pressControl(BUY_YEARLY);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['We could not confirm your purchase', 'disconnect'],
  [
    'This subscription belongs to another account',
    createErrorReply(409, 'receipt_in_use'),
  ],
])('an unconfirmed receipt shows %p', async (message, reply) => {
  const { server } = await renderPaywall();
  server.handlers[RECEIPT_ROUTE] = () => reply;

  await pressControl(BUY_YEARLY);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['restored', 'Premium restored'],
  ['none', 'No active subscription found'],
  ['failed', 'We could not restore your purchases'],
])('the restore outcome %p shows %p', async (outcome, message) => {
  const { platform } = await renderPaywall();
  platform.billing.restore.mockResolvedValue({ outcome, receipt: 'receipt-1' });

  await pressControl('Restore purchases');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an unconfirmed receipt disables a second purchase', async () => {
  const { server } = await renderPaywall();
  server.handlers[RECEIPT_ROUTE] = () => 'disconnect';

  await pressControl(BUY_YEARLY);

  await screen.findByText('We could not confirm your purchase');
  expect(
    screen.getByRole('button', { name: BUY_YEARLY, busy: false }),
  ).toBeDisabled();
});

test('an unavailable store offers nothing to buy', async () => {
  await renderPaywall([]);

  await screen.findByText('The store is unavailable');
  expect(screen.queryByText(/^Buy/)).toBeNull();
});

test.each([
  ['Terms', TEST_CONFIG.termsUrl],
  ['Privacy', TEST_CONFIG.privacyUrl],
])('%p opens its configured address', async (label, expectedUrl) => {
  const { platform } = await renderPaywall();

  await pressControl(label, 'link');

  expect(platform.systemLinks.openUrl).toHaveBeenCalledWith(expectedUrl);
});
