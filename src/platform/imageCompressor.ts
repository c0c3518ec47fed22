import type { LocalImage } from './types';

export const MAX_PAGE_EDGE_PIXELS = 2000;
export const MAX_PAGE_BYTES = 1_500_000;

export interface ImageCompressor {
  /**
   * Re-encodes any image that the phone can decode as an upright JPEG within
   * `MAX_PAGE_EDGE_PIXELS` and under `MAX_PAGE_BYTES`. The result is a new
   * temporary file; the file at `sourceUri` is left in place.
   */
  compressImage(sourceUri: string): Promise<LocalImage>;
}
