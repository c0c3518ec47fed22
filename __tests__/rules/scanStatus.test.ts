import { describeScanStatus } from '../../src/rules/scanStatus';
import { createDocument } from '../support/fixtures';

function describeFailure(code, pageIndex = null) {
  return describeScanStatus(
    createDocument({ status: 'failed', failureReason: { code, pageIndex } }),
  );
}

test.each([
  ['page_blurry', 'Retake: text not readable'],
  ['extraction_failed', 'We could not finish this scan'],
  ['quota_exceeded', 'No free scans were left'],
])('the failure %p is titled %p', (code, expectedTitle) => {
  expect(describeFailure(code).title).toBe(expectedTitle);
});

test('an unreadable page is named by its number', () => {
  expect(describeFailure('page_blurry', 1).message).toBe(
    'Page 2 was not clear. This did not use up a scan.',
  );
});
