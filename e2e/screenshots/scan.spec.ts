import { SCAN_TIMEOUT_MS } from '../support/app';
import {
  BLURRY_PHOTO,
  ELECTRICITY_BILL_PHOTOS,
  SCAM_POSTCARD_PHOTO,
  TAX_NOTICE_PHOTOS,
  WATER_BILL_PHOTO,
} from '../support/photos';
import { captureState } from './captureState';
import {
  goOffline,
  signIn,
  startScan,
  type Step,
  updateSettings,
  waitForText,
} from './steps';

function pickPhotos(photoPaths: string[]): Step[] {
  return [signIn, startScan, ({ app }) => app.pickPhotos(photoPaths)];
}

function overrideScan(outcome: 'stall' | 'fail'): Step {
  return ({ account }) => account.overrideNextScan({ outcome });
}

const TWO_PAGES = [
  ...pickPhotos(ELECTRICITY_BILL_PHOTOS),
  waitForText('2 of 5 pages'),
];
const STALLED = [
  overrideScan('stall'),
  ...TWO_PAGES,
  'Submit',
  waitForText('2 pages uploaded'),
];

captureState('capture', [signIn, startScan], '0 of 5 pages');
captureState('capture-pages', TWO_PAGES, 'Submit');
captureState('capture-selected', [...TWO_PAGES, 'Page 2'], 'Keep this page');
captureState('capture-retake', [...TWO_PAGES, 'Page 2', 'Retake'], /^Retaking/);
captureState('capture-discard', [...TWO_PAGES, 'Close'], 'Discard this scan?');
captureState(
  'capture-limit',
  pickPhotos(Array(6).fill(WATER_BILL_PHOTO)),
  /left out 1 photo/,
);
captureState(
  'capture-denied',
  [updateSettings({ camera: 'denied' }), signIn, startScan],
  'Camera access is off',
);
captureState(
  'capture-unavailable',
  [updateSettings({ camera: 'device' }), signIn, startScan],
  'The camera did not start',
);

captureState('processing', STALLED, 'Reading your letter');
captureState(
  'processing-timeout',
  [
    ({ page }) => page.clock.install(),
    ...STALLED,
    ({ page }) => page.clock.fastForward(SCAN_TIMEOUT_MS),
  ],
  'Go to Tracker',
);
captureState(
  'processing-failed',
  [overrideScan('fail'), ...TWO_PAGES, 'Submit'],
  /did not use up a scan/,
);
captureState(
  'processing-offline',
  [...TWO_PAGES, goOffline, 'Submit'],
  /^Check your connection/,
);
captureState(
  'processing-blurry',
  [...pickPhotos([BLURRY_PHOTO]), 'Submit'],
  'Retake page 1',
);

// These show what the real extractor reads from the sample letters.
const PHOTOS_BY_STATE = {
  'scanned-bill': ELECTRICITY_BILL_PHOTOS,
  'scanned-tax-notice': TAX_NOTICE_PHOTOS,
  'scanned-scam': [SCAM_POSTCARD_PHOTO],
};

for (const [name, photoPaths] of Object.entries(PHOTOS_BY_STATE)) {
  captureState(name, [...pickPhotos(photoPaths), 'Submit'], 'Next steps', {
    isFullLength: true,
  });
}
captureState(
  'scanned-bill-zoom',
  [
    ...TWO_PAGES,
    'Submit',
    ({ app }) => app.waitForScanResult(),
    /^On your letter: .*10,623/,
  ],
  'Whole page',
);
