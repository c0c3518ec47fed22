import fc from 'fast-check';

import { getHeadline } from '../../../src/screens/DocumentDetail/services/headline';
import { formatHeadlineTitle } from '../../../src/screens/DocumentDetail/services/headlineParts';
import { createDocument, createInstallments } from '../../support/fixtures';

const TODAY = '2027-01-08';
const OVERDUE = { deadline: '2027-01-05' };
const NO_DEADLINE = { deadline: null, deadlineKind: 'none' };
const NO_AMOUNT = { amountYen: null, amountKind: 'none' };
const EMPTY = { ...NO_DEADLINE, ...NO_AMOUNT };
const DEBIT = { amountKind: 'direct_debit', transferDate: '2027-01-27' };
const REFUND = { amountKind: 'refund' };
const PAST_INSTALLMENTS = {
  deadline: '2026-12-25',
  amountYen: 9000,
  installments: createInstallments(['2026-12-25', '2027-01-25']),
};

/** Returns the headline's lines, separated by " / ". */
function getHeadlineText(overrides) {
  const headline = getHeadline(createDocument(overrides), TODAY);
  return [formatHeadlineTitle(headline), headline.alert, headline.detail]
    .filter(Boolean)
    .join(' / ')
    .replace(/\s/g, ' ');
}

describe('with a deadline', () => {
  test.each([
    ['Pay ¥4,820 by Mon 1 Feb', {}],
    ['Pay ¥4,820 by Tue 1 Feb 2028', { deadline: '2028-02-01' }],
    ['Pay ¥4,820 today', { deadline: TODAY }],
    ['Pay ¥4,820 now / It was due on Tue 5 Jan', OVERDUE],
    ['Pay by Mon 1 Feb / Check the letter for the amount', NO_AMOUNT],
    ['Visit by Mon 1 Feb', { deadlineKind: 'visit', ...NO_AMOUNT }],
    [
      'Visit by Mon 1 Feb / The amount to pay is ¥4,820',
      { deadlineKind: 'visit' },
    ],
    [
      'Contact the sender / Your visit was due on Tue 5 Jan',
      { deadlineKind: 'visit', ...NO_AMOUNT, ...OVERDUE },
    ],
    [
      'Reply now / It was due on Tue 5 Jan',
      { deadlineKind: 'reply', ...NO_AMOUNT, ...OVERDUE },
    ],
    [
      'Submit by Mon 1 Feb / to claim ¥4,820',
      { deadlineKind: 'submit', ...REFUND },
    ],
    [
      'Submit now / It was due on Tue 5 Jan / Ask if you can still claim ¥4,820',
      { deadlineKind: 'submit', ...REFUND, ...OVERDUE },
    ],
    [
      'Reply by Mon 1 Feb / ¥4,820 is taken automatically on Wed 27 Jan',
      { deadlineKind: 'reply', ...DEBIT },
    ],
    [
      'Check the payment by Mon 1 Feb / ¥4,820 is taken automatically on Wed 27 Jan',
      DEBIT,
    ],
    [
      'Check the payment by Mon 1 Feb / ¥4,820 is already paid',
      { amountKind: 'paid' },
    ],
    [
      'Check the payment by Mon 1 Feb / The amount to pay is ¥0',
      { amountYen: 0 },
    ],
  ])('says "%s"', (expectedText, overrides) => {
    expect(getHeadlineText(overrides)).toBe(expectedText);
  });
});

describe('without a deadline', () => {
  test.each([
    ['Pay ¥4,820 / We did not find a deadline', {}],
    ['Pay ¥4,820 / No deadline is set', { editedFields: ['deadline'] }],
    ['Pay ¥4,820 now / We did not find a deadline', { isUrgent: true }],
    ['Nothing to pay: / ¥4,820 is taken automatically on Wed 27 Jan', DEBIT],
    [
      'Nothing to pay: / ¥4,820 was to be taken automatically on Mon 4 Jan',
      { ...DEBIT, transferDate: '2027-01-04' },
    ],
    ['Nothing to pay: / ¥4,820 is already paid', { amountKind: 'paid' }],
    ['You will receive ¥4,820 / on Wed 27 Jan', { ...DEBIT, ...REFUND }],
    ['You can receive ¥4,820', REFUND],
    [
      'Check you received ¥4,820 / It was to arrive on Mon 4 Jan',
      { ...REFUND, transferDate: '2027-01-04' },
    ],
    ['For your records', { ...NO_AMOUNT, isInformationOnly: true }],
    ['Follow the next steps / We did not find a deadline', NO_AMOUNT],
    [
      'Act on this now / We did not find a deadline',
      { ...NO_AMOUNT, isUrgent: true },
    ],
    [
      'Check this letter / It may ask you to pay or reply',
      { ...NO_AMOUNT, documentType: 'unknown' },
    ],
  ])('says "%s"', (expectedText, overrides) => {
    expect(getHeadlineText({ ...NO_DEADLINE, ...overrides })).toBe(
      expectedText,
    );
  });
});

describe('when done', () => {
  test.each([
    ['Paid ¥4,820', {}],
    ['Paid ¥18,000', PAST_INSTALLMENTS],
    ['Submitted', { deadlineKind: 'submit', ...REFUND }],
    ['Finished', EMPTY],
  ])('says "%s"', (expectedText, overrides) => {
    expect(getHeadlineText({ ...overrides, done: true })).toBe(expectedText);
  });
});

test('asks "Already paid?" about an installment that was past when scanned', () => {
  expect(getHeadlineText(PAST_INSTALLMENTS)).toBe(
    'Already paid? / ¥9,000 was due on Fri 25 Dec 2026',
  );
});

test('says to pay a past installment once the user has answered', () => {
  expect(
    getHeadlineText({ ...PAST_INSTALLMENTS, isPastDueConfirmed: true }),
  ).toBe('Pay ¥9,000 now / It was due on Fri 25 Dec 2026');
});

test.each([
  [
    'due soon',
    ['2026-12-25', '2027-01-12'],
    'Also unpaid: ¥9,000 due on Tue 12 Jan',
  ],
  [
    'overdue',
    ['2026-10-25', '2026-11-25', '2026-12-25'],
    '2 more instalments are also due',
  ],
  [
    'due before a postponed one',
    ['2027-04-01', '2027-03-01'],
    'Also unpaid: ¥9,000 due on Mon 1 Mar',
  ],
])('names later installments that are %s', (_state, dueDates, expectedText) => {
  const fields = {
    deadline: dueDates[0],
    installments: createInstallments(dueDates),
    isPastDueConfirmed: true,
  };

  expect(getHeadlineText(fields)).toContain(expectedText);
});

describe('for any open document', () => {
  const documentArbitrary = fc
    .tuple(
      fc.oneof(
        fc.constant(NO_DEADLINE),
        fc.record({
          deadline: fc.constantFrom('2026-02-01', '2027-02-01'),
          deadlineKind: fc.constantFrom('pay', 'reply', 'submit', 'visit'),
        }),
      ),
      fc.oneof(
        fc.constant(NO_AMOUNT),
        fc.record({
          amountYen: fc.constantFrom(0, 4820),
          amountKind: fc.constantFrom('due', 'direct_debit', 'refund', 'paid'),
        }),
      ),
      fc.record({
        transferDate: fc.constantFrom(null, '2027-01-04', '2027-01-27'),
        documentType: fc.constantFrom('water_bill', 'unknown'),
        confidence: fc.constantFrom(0.3, 0.9),
        isInformationOnly: fc.boolean(),
        isUrgent: fc.boolean(),
      }),
    )
    .map(parts => Object.assign({}, ...parts));
  const documents = fc.sample(documentArbitrary, {
    seed: 20270108,
    numRuns: 1000,
  });

  test('a deadline is always named', () => {
    const texts = documents
      .filter(({ deadline }) => deadline !== null)
      .map(getHeadlineText);

    expect(texts.filter(text => !text.includes('1 Feb'))).toEqual([]);
  });

  test('an unknown, doubtful or urgent letter never reads as nothing to do', () => {
    const texts = documents
      .filter(
        ({ documentType, confidence, isUrgent }) =>
          documentType === 'unknown' || confidence < 0.6 || isUrgent,
      )
      .map(getHeadlineText);

    expect(
      texts.filter(text => /Nothing|For your records|You will/.test(text)),
    ).toEqual([]);
  });

  test('an amount that is not due is never shown under "Pay"', () => {
    const texts = documents
      .filter(({ amountKind }) => !['due', 'none'].includes(amountKind))
      .map(getHeadlineText);

    expect(texts.filter(text => text.startsWith('Pay'))).toEqual([]);
  });
});
