import { createTaxNotice, SCAM_POSTCARD, WATER_BILL } from '../support/seeds';
import { captureState } from './captureState';
import {
  CARD_PICKUP,
  DIRECT_DEBIT,
  LEASE_RENEWAL,
  LONGEST_VALUES,
  PENSION_REFUND,
  SEIZURE_WARNING,
} from './documents';
import {
  addDocuments,
  failRequests,
  fillField,
  goOffline,
  setUsedScanCount,
  signIn,
  stallRequests,
  startPremium,
  waitForText,
} from './steps';

const FILLED = [
  setUsedScanCount(8),
  addDocuments(
    { ...WATER_BILL, deadline: -3 },
    CARD_PICKUP,
    createTaxNotice(24),
    LEASE_RENEWAL,
    PENSION_REFUND,
    DIRECT_DEBIT,
    SCAM_POSTCARD,
    { deadline: -11, amountYen: 7960, done: true },
  ),
  signIn,
  waitForText('Total to pay'),
];

const addUnfinishedScans = addDocuments(
  { status: 'processing' },
  { status: 'failed', failureReason: { code: 'page_blurry', pageIndex: 1 } },
);

captureState('tracker', FILLED, 'Water bill');
captureState('tracker-full', FILLED, 'Water bill', { isFullLength: true });
captureState('tracker-premium', [startPremium, ...FILLED], 'Water bill');
captureState('tracker-offline', [...FILLED, goOffline], /^Offline/);
captureState('tracker-empty', [signIn], 'No documents yet');
captureState(
  'tracker-loading',
  [stallRequests('/documents'), signIn],
  'Tracker',
);
captureState(
  'tracker-error',
  [failRequests('/documents'), signIn],
  'Try again',
);
captureState('tracker-scans', [addUnfinishedScans, signIn], 'Recent scans');
captureState(
  'tracker-urgent',
  [addDocuments(SEIZURE_WARNING, WATER_BILL), signIn],
  'See what to do',
);
captureState(
  'tracker-long',
  [addDocuments(LONGEST_VALUES, { amountYen: 99_999_999 }), signIn],
  '¥199,999,998',
);
captureState(
  'tracker-none-done',
  [addDocuments(WATER_BILL), signIn, ({ app }) => app.selectOption('Done')],
  'Nothing marked done yet',
);
captureState(
  'tracker-search',
  [...FILLED, 'Search', fillField('Search documents', 'bill')],
  '3 results',
);
captureState(
  'tracker-no-results',
  [...FILLED, 'Search', fillField('Search documents', 'parking')],
  /^No results/,
);
