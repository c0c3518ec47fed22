import { captureState } from './captureState';
import {
  failRequests,
  fillField,
  goOffline,
  stallRequests,
  type Step,
  waitForText,
} from './steps';

const LIST = ['Guides', waitForText('Living in Japan')];
const ARTICLE = ['Guides', /^How residence tax works/];

// The app saves the guides at launch, before any step can block the request.
const restartWithoutGuides: Step = async ({ page, phone }) => {
  await page.addInitScript(() => localStorage.removeItem('persist:guides'));
  await phone.restartApp();
};

captureState('guides', LIST, 'Saved');
captureState('guides-offline', [...LIST, goOffline], /^Offline/);
captureState(
  'guides-search',
  [...LIST, fillField('Search guides', '年金')],
  'Results',
);
captureState(
  'guides-no-results',
  [...LIST, fillField('Search guides', 'skydiving')],
  /^No results/,
);
captureState(
  'guides-loading',
  [stallRequests('/guides'), restartWithoutGuides, 'Guides'],
  'Guides',
);
captureState(
  'guides-error',
  [failRequests('/guides'), restartWithoutGuides, 'Guides'],
  'Try again',
);
captureState('guide', ARTICLE, 'Official source', { isFullLength: true });
