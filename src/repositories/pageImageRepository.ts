import type { ApiClient } from '../api/apiClient';
import type { FileCache } from '../platform';

export type PageImageSize = 'full' | 'thumbnail';

export interface PageImage {
  documentId: string;
  pageId: string;
  pageIndex: number;
  size: PageImageSize;
}

function getCacheKey({ pageId, size }: PageImage): string {
  return `${pageId}-${size}.jpg`;
}

export class PageImageRepository {
  private readonly pendingLoads = new Map<string, Promise<string>>();
  private clearCount = 0;

  constructor(
    private readonly client: ApiClient,
    private readonly fileCache: FileCache,
  ) {}

  /** Resolves to the local URI of `image`, downloading it at most once. */
  loadImage(image: PageImage): Promise<string> {
    const key = getCacheKey(image);
    const pendingLoad =
      this.pendingLoads.get(key) ??
      this.fileCache
        .getUri(key)
        .then(uri => uri ?? this.downloadImage(image))
        .finally(() => this.pendingLoads.delete(key));
    this.pendingLoads.set(key, pendingLoad);
    return pendingLoad;
  }

  /** Removes every cached file outside `images`, and returns the uncached ones. */
  async retainImages(images: readonly PageImage[]): Promise<PageImage[]> {
    const cachedKeys = new Set(await this.fileCache.listKeys());
    const retainedKeys = new Set(images.map(getCacheKey));
    for (const key of cachedKeys) {
      if (!retainedKeys.has(key)) {
        await this.fileCache.remove(key);
      }
    }
    return images.filter(image => !cachedKeys.has(getCacheKey(image)));
  }

  clearImages(): Promise<void> {
    this.clearCount += 1;
    return this.fileCache.clear();
  }

  private async downloadImage(image: PageImage): Promise<string> {
    const { clearCount } = this;
    const { documentId, pageIndex, size } = image;
    const key = getCacheKey(image);
    const uri = await this.fileCache.download({
      key,
      url: `${this.client.baseUrl}/documents/${documentId}/pages/${pageIndex}?size=${size}`,
      headers: this.client.getAuthorizationHeaders(),
    });
    // A download that outlives a sign-out must not stay on the phone.
    if (clearCount !== this.clearCount) {
      await this.fileCache.remove(key);
    }
    return uri;
  }
}
