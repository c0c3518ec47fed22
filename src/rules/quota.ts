import { addMonths, startOfMonth } from 'date-fns';

import type { Account } from '../api/types';
import {
  type CalendarDate,
  fromLocalDate,
  getJapanDate,
  toLocalDate,
} from '../utils/calendarDate';

export interface ScanQuota {
  remainingCount: number;
  limit: number;
  resetsOn: CalendarDate;
}

/**
 * Returns null for a premium account. A cached `account` can predate the
 * monthly reset or the end of the subscription, so both are checked here.
 */
export function getScanQuota(
  { plan, premiumUntil, quota }: Account,
  today: CalendarDate,
): ScanQuota | null {
  const hasExpired =
    premiumUntil !== null && getJapanDate(premiumUntil) < today;
  if (plan === 'premium' && !hasExpired) {
    return null;
  }
  const usedCount = today < quota.resetsOn ? quota.used : 0;
  return {
    remainingCount: Math.max(0, quota.limit - usedCount),
    limit: quota.limit,
    resetsOn: fromLocalDate(startOfMonth(addMonths(toLocalDate(today), 1))),
  };
}
