import { Asset } from 'expo-asset';

import electricityBill1 from './electricity-bill-1.jpg';
import electricityBill2 from './electricity-bill-2.jpg';
import pensionSlip1 from './pension-slip-1.jpg';
import residentTax1 from './resident-tax-1.jpg';
import residentTax2 from './resident-tax-2.jpg';
import scamPostcard1 from './scam-postcard-1.jpg';
import waterBill1 from './water-bill-1.jpg';

interface SampleLetter {
  title: string;
  pageUrls: string[];
}

function createLetter(title: string, assetModules: number[]): SampleLetter {
  return {
    title,
    pageUrls: assetModules.map(
      assetModule => Asset.fromModule(assetModule).uri,
    ),
  };
}

/** Fictional letters: every name, address and amount is invented. */
export const SAMPLE_LETTERS = [
  createLetter('Electricity bill', [electricityBill1, electricityBill2]),
  createLetter('Resident tax', [residentTax1, residentTax2]),
  createLetter('Water bill', [waterBill1]),
  createLetter('Pension slip', [pensionSlip1]),
  createLetter('Scam postcard', [scamPostcard1]),
];
