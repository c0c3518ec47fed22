import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
} from 'expo-image-manipulator';

import {
  MAX_PAGE_BYTES,
  MAX_PAGE_EDGE_PIXELS,
  type ImageCompressor,
} from '../imageCompressor';
import type { LocalImage } from '../types';

// Tried in order until the file fits, because small kanji need the highest quality.
const JPEG_QUALITIES = [0.9, 0.75, 0.6, 0.4, 0.2];

export interface TemporaryFiles {
  getByteCount(uri: string): Promise<number>;
  deleteFile(uri: string): Promise<void>;
}

async function renderWithinEdgeLimit(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // Decoding applies the EXIF orientation, so only now is the long edge known.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_PAGE_EDGE_PIXELS) {
      return original;
    }
    original.release();
    context.resize(
      width > height
        ? { width: MAX_PAGE_EDGE_PIXELS }
        : { height: MAX_PAGE_EDGE_PIXELS },
    );
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveWithinByteLimit(
  image: ImageRef,
  temporaryFiles: TemporaryFiles,
): Promise<LocalImage> {
  for (const quality of JPEG_QUALITIES) {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    if ((await temporaryFiles.getByteCount(uri)) < MAX_PAGE_BYTES) {
      return { uri, width, height };
    }
    await temporaryFiles.deleteFile(uri);
  }
  throw new Error(
    `Image of width=${image.width}, height=${image.height} exceeds ${MAX_PAGE_BYTES} bytes at every JPEG quality`,
  );
}

export function createImageCompressor(
  temporaryFiles: TemporaryFiles,
): ImageCompressor {
  return {
    async compressImage(sourceUri) {
      const image = await renderWithinEdgeLimit(sourceUri);
      try {
        return await saveWithinByteLimit(image, temporaryFiles);
      } finally {
        image.release();
      }
    },
  };
}
