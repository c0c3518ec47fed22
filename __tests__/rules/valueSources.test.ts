import {
  describeValueEdit,
  findValueSource,
} from '../../src/rules/valueSources';
import { createDocument, createInstallments } from '../support/fixtures';
import { createSourceRegion } from '../support/sourceRegions';

const [first, second] = createInstallments(['2027-02-01', '2027-03-01']);
const installments = [{ ...first, paid: true }, second];

test('finds the region of the current installment', () => {
  const sourceRegions = [0, 1].map(installmentIndex =>
    createSourceRegion({ installmentIndex }),
  );

  const source = findValueSource(
    createDocument({ installments, sourceRegions }),
    'deadline',
  );

  expect(source.region).toBe(sourceRegions[1]);
});

test('never substitutes the region of another installment', () => {
  const sourceRegions = [createSourceRegion({ installmentIndex: 0 })];

  expect(
    findValueSource(
      createDocument({ installments, sourceRegions }),
      'deadline',
    ),
  ).toBeNull();
});

test('finds nothing for a field without a region', () => {
  expect(
    findValueSource(
      createDocument({ sourceRegions: [createSourceRegion()] }),
      'amountYen',
    ),
  ).toBeNull();
});

test('reports an edit for the edited field only', () => {
  const document = createDocument({ editedFields: ['amountYen'] });

  expect(describeValueEdit(document, 'amountYen')).toBe(
    'You edited this amount',
  );
  expect(describeValueEdit(document, 'deadline')).toBeNull();
});
