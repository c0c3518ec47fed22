import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
} from '@dr.pogodin/react-native-fs';

import {
  DownloadError,
  type DownloadRequest,
  type FileCache,
} from '../fileCache';
import { createTemporaryImagePath, deleteIfExists } from './temporaryFiles';

// The system empties the caches directory at will, and pages must open offline.
const PAGE_DIRECTORY = `${DocumentDirectoryPath}/pages`;

function getPath(key: string): string {
  return `${PAGE_DIRECTORY}/${key}`;
}

/** Resolves to the HTTP status code. */
function downloadToPath(
  { key, url, headers }: DownloadRequest,
  path: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      // iOS would keep a second copy in its URL cache, which outlives a deletion.
      cacheable: false,
      // On iOS, an interrupted download that could be resumed never settles its promise.
      resumable: () => reject(new Error(`Download interrupted: key=${key}`)),
    }).promise.then(result => resolve(result.statusCode), reject);
  });
}

export const fileCache: FileCache = {
  async download(request) {
    const path = getPath(request.key);
    const temporaryPath = createTemporaryImagePath();
    try {
      const statusCode = await downloadToPath(request, temporaryPath);
      if (statusCode !== 200) {
        throw new DownloadError(statusCode);
      }
      await mkdir(PAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
      // iOS refuses to move a file onto an existing one.
      await deleteIfExists(path);
      await moveFile(temporaryPath, path);
      return `file://${path}`;
    } catch (error) {
      await deleteIfExists(temporaryPath);
      throw error;
    }
  },
  async getUri(key) {
    const path = getPath(key);
    return (await exists(path)) ? `file://${path}` : null;
  },
  async listKeys() {
    return (await exists(PAGE_DIRECTORY)) ? readdir(PAGE_DIRECTORY) : [];
  },
  remove: key => deleteIfExists(getPath(key)),
  clear: () => deleteIfExists(PAGE_DIRECTORY),
  deleteTemporaryFile: deleteIfExists,
};
