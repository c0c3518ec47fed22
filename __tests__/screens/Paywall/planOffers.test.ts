import { buildPlanOffers } from '../../../src/screens/Paywall/services/planOffers';

function createPlan(id, price, currency = 'JPY') {
  return { id, price, currency, displayPrice: `${price} ${currency}` };
}

test('the yearly plan comes first, with its monthly price and saving', () => {
  const [offer] = buildPlanOffers([
    createPlan('monthly', 480),
    createPlan('yearly', 3800),
  ]);

  expect(offer).toMatchObject({
    id: 'yearly',
    description: 'About ¥317 a month',
    savingPercent: 34,
  });
});

test('the monthly price uses the currency of the store', () => {
  const [offer] = buildPlanOffers([createPlan('yearly', 29.99, 'USD')]);

  expect(offer.description).toBe('About $2.50 a month');
});

test('a yearly plan that is no cheaper claims no saving', () => {
  const [offer] = buildPlanOffers([
    createPlan('monthly', 480),
    createPlan('yearly', 5760),
  ]);

  expect(offer.savingPercent).toBeNull();
});
