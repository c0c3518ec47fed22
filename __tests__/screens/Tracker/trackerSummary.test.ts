import { summarizeDocuments } from '../../../src/screens/Tracker/services/trackerSummary';
import { createDocument } from '../../support/fixtures';

const TODAY = '2027-01-08';

test('the total leaves out debits, refunds, receipts and done documents', () => {
  const documents = [
    createDocument({ amountYen: 1000 }),
    createDocument({ amountYen: 200 }),
    createDocument({ amountKind: 'direct_debit' }),
    createDocument({ amountKind: 'refund' }),
    createDocument({ amountKind: 'paid' }),
    createDocument({ done: true }),
  ];

  expect(summarizeDocuments(documents, TODAY)).toMatchObject({
    totalYen: 1200,
    paymentCount: 2,
  });
});

test('the counts cover open deadlines with or without an amount', () => {
  const documents = [
    createDocument({ deadline: '2027-01-07' }),
    createDocument({ deadline: '2027-01-07', done: true }),
    createDocument({ deadline: '2027-01-08' }),
    createDocument({ deadline: '2027-01-15', amountYen: null }),
    createDocument({ deadline: '2027-01-16' }),
  ];

  expect(summarizeDocuments(documents, TODAY)).toMatchObject({
    overdueCount: 1,
    dueSoonCount: 2,
  });
});
