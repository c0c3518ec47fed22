/**
 * The fields in which a document differs from server/dev/data/sample_bill.yaml: an electricity
 * bill of ¥8,420, due in 10 days. A number in a date field counts days from today in Japan.
 */
export type Seed = Record<string, unknown>;

export const NO_DEADLINE: Seed = { deadline: null, deadlineKind: 'none' };
export const NO_AMOUNT: Seed = { amountYen: null, amountKind: 'none' };

export const WATER_BILL: Seed = {
  titleEn: 'Water bill',
  issuerJa: '若葉市水道局',
  issuerEn: 'Wakaba City Waterworks',
  summaryEn: 'This is your water and sewerage bill for two months.',
  deadline: 3,
  amountYen: 4820,
};

export const SCAM_POSTCARD: Seed = {
  category: 'other',
  titleEn: 'Final notice of unpaid fees',
  issuerJa: '訴訟管理センター',
  issuerEn: 'Lawsuit Management Centre',
  summaryEn: 'This postcard threatens a lawsuit unless you call at once.',
  amountYen: 298_000,
  isSuspectedScam: true,
  scamIndicators: [
    'It does not say what the fee is for.',
    'It gives you very little time to call.',
  ],
  nextSteps: [{ text: 'Call the consumer hotline on 188 first.' }],
  serviceDeskPhrase: null,
  guideIds: ['scam-mail'],
};

/** Four installments, 60 days apart, of which the first is due in `firstDayOffset` days. */
export function createTaxNotice(firstDayOffset: number): Seed {
  const installments = [32_500, 32_000, 31_000, 30_000].map(
    (amountYen, index) => ({ dueDate: firstDayOffset + 60 * index, amountYen }),
  );
  return {
    category: 'tax',
    titleEn: 'Residence tax notice',
    issuerJa: '若葉市',
    issuerEn: 'Wakaba City',
    summaryEn:
      'This is the local tax on your income last year. You pay it in four instalments.',
    deadline: installments[0].dueDate,
    amountYen: installments[0].amountYen,
    installments,
    guideIds: ['resident-tax'],
    pageCount: 2,
  };
}
