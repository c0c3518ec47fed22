import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/paths';

function resolveSample(name: string): string {
  return path.join(ROOT_DIRECTORY, 'dev/samples', name);
}

export const ELECTRICITY_BILL_PHOTOS = [
  'electricity-bill-1.jpg',
  'electricity-bill-2.jpg',
].map(resolveSample);
export const TAX_NOTICE_PHOTOS = [
  'resident-tax-1.jpg',
  'resident-tax-2.jpg',
].map(resolveSample);
export const WATER_BILL_PHOTO = resolveSample('water-bill-1.jpg');
export const SCAM_POSTCARD_PHOTO = resolveSample('scam-postcard-1.jpg');
export const BLURRY_PHOTO = path.join(__dirname, '../photos/blurry-page.jpg');
export const SMALL_PHOTO = path.join(__dirname, '../photos/small-page.jpg');
