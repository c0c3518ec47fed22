import type { Account, Document, Installment } from '../../src/api/types';

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    email: 'user@example.com',
    createdAt: '2026-12-01T00:00:00Z',
    plan: 'free',
    premiumUntil: null,
    subscription: null,
    quota: { month: '2027-01', used: 0, limit: 10, resetsOn: '2027-02-01' },
    reminderLeadDays: 3,
    notificationsOn: true,
    hasPushToken: false,
    ...overrides,
  };
}

export function createDocument(overrides: Partial<Document> = {}): Document {
  const id = overrides.id ?? 'document-1';
  return {
    id,
    status: 'ready',
    failureReason: null,
    createdAt: '2027-01-08T00:00:00Z',
    documentType: 'water_bill',
    category: 'utility',
    titleEn: 'Water bill',
    issuerJa: '青葉市水道局',
    issuerEn: 'Aoba City Waterworks',
    summaryEn: 'This is your water bill for two months.',
    deadline: '2027-02-01',
    deadlineKind: 'pay',
    amountYen: 4820,
    amountKind: 'due',
    transferDate: null,
    confidence: 0.9,
    isVerified: false,
    isPastDueConfirmed: false,
    isInformationOnly: false,
    isSuspectedScam: false,
    scamIndicators: [],
    isUrgent: false,
    userEdited: false,
    editedFields: [],
    done: false,
    doneAt: null,
    note: null,
    remindersOn: true,
    guideIds: [],
    serviceDeskPhrase: null,
    sourceRegions: [],
    installments: [],
    nextSteps: [
      { id: `${id}-step`, order: 0, text: 'Keep the receipt.', checked: false },
    ],
    glossary: [],
    pages: [
      { id: `${id}-page`, index: 0, width: 1400, height: 2000, bytes: 300_000 },
    ],
    reminders: [],
    ...overrides,
  };
}

/** Returns one unpaid ¥9,000 installment for each of `dueDates`. */
export function createInstallments(dueDates: string[]): Installment[] {
  return dueDates.map((dueDate, index) => ({
    id: `installment-${index + 1}`,
    dueDate,
    amountYen: 9000,
    paid: false,
  }));
}
