import {
  CachesDirectoryPath,
  exists,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { TemporaryFiles } from './imageCompressor';

const COMPRESSOR_OUTPUT_DIRECTORY = `${CachesDirectoryPath}/ImageManipulator`;
const IMAGE_FILE_PATTERN = /\.(gif|hei[cf]|jpe?g|png|webp)$/i;

/** Deletes a file, or a directory with its contents. `path` may be a `file://` URI. */
export async function deleteIfExists(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export function createTemporaryImagePath(): string {
  return `${TemporaryDirectoryPath}/${createUuid()}.jpg`;
}

/** Deletes the unredacted photos that remain when the app is killed during a scan. */
export async function deleteOrphanedPhotos(): Promise<void> {
  // The camera and the photo picker both write directly into the temporary directory.
  const entries = await readDir(TemporaryDirectoryPath);
  const photoPaths = entries
    .filter(entry => entry.isFile() && IMAGE_FILE_PATTERN.test(entry.name))
    .map(entry => entry.path);
  await Promise.all(
    [...photoPaths, COMPRESSOR_OUTPUT_DIRECTORY].map(deleteIfExists),
  );
}

export const temporaryFiles: TemporaryFiles = {
  getByteCount: async uri => (await stat(uri)).size,
  deleteFile: deleteIfExists,
};
