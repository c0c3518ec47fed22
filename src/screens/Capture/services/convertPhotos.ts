import type { LocalImage, PlatformServices } from '../../../platform';

export interface ConversionResult {
  pages: LocalImage[];
  /** Photos that could not be decoded. */
  failedCount: number;
  /** Photos beyond `pageLimit`. */
  excessCount: number;
}

/** Compresses up to `pageLimit` photos into pages, and deletes every file in `photoUris`. */
export async function convertPhotos(
  {
    imageCompressor,
    fileCache,
  }: Pick<PlatformServices, 'imageCompressor' | 'fileCache'>,
  photoUris: string[],
  pageLimit: number,
): Promise<ConversionResult> {
  const result: ConversionResult = {
    pages: [],
    failedCount: 0,
    excessCount: 0,
  };
  // Sequential, because each decoded 12-megapixel photo takes about 50 MB.
  for (const uri of photoUris) {
    if (result.pages.length === pageLimit) {
      result.excessCount += 1;
      continue;
    }
    try {
      result.pages.push(await imageCompressor.compressImage(uri));
    } catch {
      result.failedCount += 1;
    }
  }
  // A file that cannot be deleted now is deleted at the next launch.
  await Promise.allSettled(
    photoUris.map(uri => fileCache.deleteTemporaryFile(uri)),
  );
  return result;
}
