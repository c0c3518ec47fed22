import { getScanQuota } from '../../src/rules/quota';
import { createAccount } from '../support/fixtures';

const quota = { month: '2027-01', used: 3, limit: 10, resetsOn: '2027-02-01' };
const freeAccount = createAccount({ quota });
const premiumAccount = createAccount({
  plan: 'premium',
  premiumUntil: '2027-01-20T00:00:00Z',
  quota: { ...quota, used: 14 },
});

test('a free account has its unused scans left', () => {
  expect(getScanQuota(freeAccount, '2027-01-31').remainingCount).toBe(7);
});

test('a cached quota resets with the month', () => {
  expect(getScanQuota(freeAccount, '2027-02-01')).toEqual({
    remainingCount: 10,
    limit: 10,
    resetsOn: '2027-03-01',
  });
});

test('a premium account has no quota', () => {
  expect(getScanQuota(premiumAccount, '2027-01-08')).toBeNull();
});

test('a cached premium account returns to the quota after it expires', () => {
  expect(getScanQuota(premiumAccount, '2027-01-21').remainingCount).toBe(0);
});
