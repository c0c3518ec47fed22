export interface DownloadRequest {
  /** A file name: letters, digits, `.`, `_` and `-`. */
  key: string;
  url: string;
  headers: Record<string, string>;
}

export class DownloadError extends Error {
  constructor(readonly statusCode: number) {
    super(`Download failed with statusCode=${statusCode}`);
    this.name = 'DownloadError';
  }
}

/** Page images that survive a cold start and stay out of the phone's backups. */
export interface FileCache {
  /**
   * Stores the response under `key` and resolves to its displayable URI. A
   * failed download stores nothing; a status other than 200 rejects with
   * `DownloadError`.
   */
  download(request: DownloadRequest): Promise<string>;
  /** Resolves to a displayable URI, valid until the app exits, or `null` for an unknown `key`. */
  getUri(key: string): Promise<string | null>;
  listKeys(): Promise<string[]>;
  /** Does nothing for an unknown `key`. */
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
  /** Deletes a file from `Camera`, `PhotoLibrary` or `ImageCompressor`, if it still exists. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
