import { DownloadError, type FileCache } from '../../src/platform';
import { temporaryFiles } from './temporaryFiles';

const CACHE_NAME = 'todoku-pages';

/** Backed by Cache Storage, which survives a reload and stores each response atomically. */
export function createBrowserFileCache(): FileCache {
  const objectUrlByKey = new Map<string, string>();

  function registerBlob(key: string, blob: Blob): string {
    const objectUrl = URL.createObjectURL(blob);
    objectUrlByKey.set(key, objectUrl);
    return objectUrl;
  }

  function revokeObjectUrl(key: string): void {
    URL.revokeObjectURL(objectUrlByKey.get(key) ?? '');
    objectUrlByKey.delete(key);
  }

  return {
    async download({ key, url, headers }) {
      const response = await fetch(url, { headers, cache: 'no-store' });
      if (response.status !== 200) {
        throw new DownloadError(response.status);
      }
      const blob = await response.blob();
      const cache = await caches.open(CACHE_NAME);
      await cache.put(`/${key}`, new Response(blob));
      return registerBlob(key, blob);
    },
    async getUri(key) {
      const cache = await caches.open(CACHE_NAME);
      const response = await cache.match(`/${key}`);
      if (!response) {
        return null;
      }
      return (
        objectUrlByKey.get(key) ?? registerBlob(key, await response.blob())
      );
    },
    async listKeys() {
      const cache = await caches.open(CACHE_NAME);
      const requests = await cache.keys();
      return requests.map(request => new URL(request.url).pathname.slice(1));
    },
    async remove(key) {
      revokeObjectUrl(key);
      const cache = await caches.open(CACHE_NAME);
      await cache.delete(`/${key}`);
    },
    async clear() {
      [...objectUrlByKey.keys()].forEach(revokeObjectUrl);
      await caches.delete(CACHE_NAME);
    },
    deleteTemporaryFile: temporaryFiles.deleteFile,
  };
}
