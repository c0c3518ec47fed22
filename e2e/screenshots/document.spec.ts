import { randomUUID } from 'node:crypto';

import {
  createTaxNotice,
  SCAM_POSTCARD,
  type Seed,
  WATER_BILL,
} from '../support/seeds';
import { captureState } from './captureState';
import {
  CARD_PICKUP,
  DIRECT_DEBIT,
  LEASE_RENEWAL,
  LONGEST_VALUES,
  PENSION_REFUND,
  PENSION_STATEMENT,
  SEIZURE_WARNING,
  UNKNOWN_LETTER,
} from './documents';
import {
  addDocuments,
  failRequests,
  fillField,
  signIn,
  type Step,
  updateSettings,
} from './steps';

/** Adds `seeds` and opens the first row of the Tracker. */
function openDocument(...seeds: Seed[]): Step[] {
  return [
    addDocuments(...seeds),
    signIn,
    ({ app }) => app.getRows().first().click(),
  ];
}

const BILL = openDocument(WATER_BILL);
const TAX = openDocument(createTaxNotice(24));
const SCAM = openDocument(SCAM_POSTCARD);
const UNVERIFIED = openDocument(LEASE_RENEWAL);
const LONG = openDocument(LONGEST_VALUES);
const NO_PAGES = [failRequests('/documents/*/pages/*'), ...BILL];

const STEPS_BY_DETAIL_STATE = {
  detail: BILL,
  'detail-overdue': openDocument({ ...WATER_BILL, deadline: -3 }),
  'detail-done': openDocument({ ...WATER_BILL, done: true }),
  'detail-visit': openDocument(CARD_PICKUP),
  'detail-direct-debit': openDocument(DIRECT_DEBIT),
  'detail-refund': openDocument(PENSION_REFUND),
  'detail-information': openDocument(PENSION_STATEMENT),
  'detail-urgent': openDocument(SEIZURE_WARNING),
  'detail-unknown': openDocument(UNKNOWN_LETTER),
  'detail-duplicate': openDocument(WATER_BILL, WATER_BILL),
  'detail-already-paid': openDocument(createTaxNotice(-90)),
  'detail-low-confidence': UNVERIFIED,
  'detail-scam': SCAM,
  'detail-pages-unavailable': NO_PAGES,
};

for (const [name, steps] of Object.entries(STEPS_BY_DETAIL_STATE)) {
  captureState(name, steps, 'Next steps');
}
captureState('detail-installments', TAX, 'Instalments', { isFullLength: true });
captureState('detail-long', LONG, 'Your note', { isFullLength: true });
captureState('detail-mark-done', [...TAX, 'Mark done'], 'What have you paid?');
captureState('detail-delete', [...LONG, 'Delete'], 'Delete this document?');
captureState('detail-scam-dialog', [...SCAM, /not a scam/], 'Remove');
captureState(
  'detail-scam-cleared',
  [...SCAM, /not a scam/, 'Remove'],
  '¥298,000',
);
captureState(
  'detail-missing',
  [signIn, ({ phone }) => phone.tapNotification(randomUUID())],
  'Back to Tracker',
);

captureState('reminder', [...TAX, /^Reminder set/], 'Save reminder');
captureState(
  'reminder-denied',
  [updateSettings({ notificationPrompt: 'deny' }), ...TAX, 'Set a reminder'],
  'Off in system settings',
);

captureState('zoom-page', [...TAX, /^Open page 1/], 'Pinch to zoom');
captureState('zoom-value', [...TAX, /^On your letter: .*日/], 'Whole page');
captureState('zoom-long', [...LONG, /^On your letter: .*円/], 'Whole page');
captureState('zoom-unavailable', [...NO_PAGES, /^Open page 1/], 'Try again');

captureState('edit', [...BILL, 'Edit'], 'Save');
captureState('edit-installment', [...TAX, 'Edit'], 'Save');
captureState('edit-low-confidence', [...UNVERIFIED, 'Edit'], 'Save');
captureState('edit-scam', [...SCAM, 'Edit'], 'Save');
captureState('edit-long', [...LONG, 'Edit'], 'Save', { isFullLength: true });
captureState(
  'edit-invalid',
  [...BILL, 'Edit', fillField('Title', ''), fillField('Amount', '12,a00')],
  /whole number of yen/,
  { isFullLength: true },
);
captureState(
  'edit-discard',
  [...BILL, 'Edit', fillField('Title', 'Water'), 'Cancel'],
  'Keep editing',
);
captureState(
  'edit-date-missing',
  [...BILL, 'Edit', 'Clear date', ({ app }) => app.selectOption('Reply')],
  /^Choose a date/,
);
captureState(
  'edit-saved',
  [...BILL, 'Edit', fillField('Amount', '12000'), 'Save'],
  '¥12,000',
);
