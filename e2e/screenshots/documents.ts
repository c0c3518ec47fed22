import { NO_AMOUNT, NO_DEADLINE, type Seed } from '../support/seeds';

const CITY_HALL: Seed = {
  category: 'city_hall',
  issuerJa: '若葉市',
  issuerEn: 'Wakaba City',
};

export const CARD_PICKUP: Seed = {
  ...CITY_HALL,
  ...NO_AMOUNT,
  titleEn: 'My Number Card pickup',
  summaryEn: 'Your My Number Card is ready at city hall.',
  deadline: 7,
  deadlineKind: 'visit',
  nextSteps: [{ text: 'Bring this postcard and your residence card.' }],
};

export const LEASE_RENEWAL: Seed = {
  category: 'housing',
  titleEn: 'Lease renewal fee',
  issuerJa: '若葉不動産',
  issuerEn: 'Wakaba Real Estate',
  summaryEn: 'This is the fee to renew your lease for two more years.',
  deadline: 49,
  amountYen: 85_000,
  confidence: 0.4,
};

export const DIRECT_DEBIT: Seed = {
  ...NO_DEADLINE,
  summaryEn: 'This is your electricity bill for last month.',
  amountKind: 'direct_debit',
  transferDate: 19,
  nextSteps: [{ text: 'Keep enough money in your bank account.' }],
};

export const PENSION_STATEMENT: Seed = {
  ...NO_DEADLINE,
  ...NO_AMOUNT,
  category: 'pension',
  titleEn: 'Pension statement',
  issuerJa: '日本年金機構',
  issuerEn: 'Japan Pension Service',
  summaryEn: 'This is your yearly record of pension contributions.',
  isInformationOnly: true,
  nextSteps: [{ text: 'Keep this letter with your pension papers.' }],
  serviceDeskPhrase: null,
};

export const PENSION_REFUND: Seed = {
  ...PENSION_STATEMENT,
  titleEn: 'Pension refund',
  summaryEn: 'You overpaid your contributions, so they are being returned.',
  amountYen: 12_400,
  amountKind: 'refund',
  transferDate: 12,
};

export const SEIZURE_WARNING: Seed = {
  ...CITY_HALL,
  ...NO_DEADLINE,
  category: 'tax',
  titleEn: 'Warning of seizure',
  summaryEn: 'The city may take this unpaid tax from your bank account.',
  amountYen: 64_500,
  isUrgent: true,
};

export const UNKNOWN_LETTER: Seed = {
  ...CITY_HALL,
  ...NO_DEADLINE,
  ...NO_AMOUNT,
  documentType: 'unknown',
  titleEn: 'Letter from city hall',
  summaryEn: 'We found no date or amount in this letter.',
  confidence: 0.3,
};

/** The longest text and the largest amount that a screen must fit. */
export const LONGEST_VALUES: Seed = {
  category: 'health_insurance',
  titleEn:
    'Notice of recalculated National Health Insurance and long-term care premiums for every member of your household',
  issuerJa: '若葉市保健福祉局保険年金部国民健康保険課保険料収納対策係',
  issuerEn:
    'Wakaba City Health and Welfare Bureau, National Health Insurance Division',
  deadline: -400,
  amountYen: 99_999_999,
  confidence: 0.4,
  isUrgent: true,
  note: 'Ask about https://example.com/insurance/premiums/recalculation/household-members',
  pageCount: 5,
};
