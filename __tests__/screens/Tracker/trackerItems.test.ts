import {
  buildSearchItems,
  buildTrackerItems,
} from '../../../src/screens/Tracker/services/trackerItems';
import { createDocument } from '../../support/fixtures';

const TODAY = '2027-01-08';

const DOCUMENTS = [
  createDocument({ id: 'late', deadline: '2027-01-07' }),
  createDocument({ id: 'soon', deadline: '2027-01-15' }),
  createDocument({ id: 'scan', deadline: null, status: 'processing' }),
  createDocument({ id: 'paid', done: true }),
];

const getKeys = items => items.map(item => item.key);

test.each([
  [
    'all',
    [
      'Recent scans',
      'scan',
      'Overdue',
      'late',
      'Due soon',
      'soon',
      'Done',
      'paid',
    ],
  ],
  ['open', ['Recent scans', 'scan', 'Overdue', 'late', 'Due soon', 'soon']],
  ['done', ['Done', 'paid']],
])('the filter %p lists its non-empty groups', (filter, expectedKeys) => {
  expect(getKeys(buildTrackerItems(DOCUMENTS, filter, TODAY))).toEqual(
    expectedKeys,
  );
});

test('a group subtotal adds only amounts that are due', () => {
  const documents = [
    createDocument({ amountYen: 32_500 }),
    createDocument({ amountYen: 85_000 }),
    createDocument({ amountYen: 6480, amountKind: 'direct_debit' }),
  ];

  const [heading] = buildTrackerItems(documents, 'all', TODAY);

  expect(heading).toMatchObject({
    title: 'Upcoming',
    detail: '¥117,500 to pay',
  });
});

test.each([
  ['an open one without a date', { deadline: null }, 'urgentNotice'],
  ['a dated one', {}, 'heading'],
  ['a done one', { deadline: null, done: true }, 'heading'],
])(
  'among urgent documents, %s (%j) starts the list with %p',
  (_name, fields, expectedType) => {
    const [firstItem] = buildTrackerItems(
      [createDocument({ isUrgent: true, ...fields })],
      'all',
      TODAY,
    );

    expect(firstItem.type).toBe(expectedType);
  },
);

describe('search', () => {
  const lease = createDocument({
    id: 'lease',
    titleEn: 'Lease renewal fee',
    issuerEn: 'Maruyama Real Estate',
    issuerJa: '丸山不動産',
    summaryEn: "Your landlord's fee for two more years.",
    note: 'Ask about parking',
  });

  test.each([
    'LEASE',
    'ｌｅａｓｅ',
    'maruyama',
    '不動産',
    'landlord’s',
    'parking',
    ' fee  lease ',
  ])('%p finds the document', query => {
    expect(getKeys(buildSearchItems([...DOCUMENTS, lease], query))).toEqual([
      '1 result',
      'lease',
    ]);
  });

  test.each(['lease water', '.*', 'null'])('%p finds nothing', query => {
    expect(buildSearchItems([...DOCUMENTS, lease], query)).toEqual([]);
  });
});
