import type { ApiClient, Versioned } from '../api/apiClient';
import type { Guide } from '../api/types';

export class GuideRepository {
  constructor(private readonly client: ApiClient) {}

  /** Resolves to null when the list still has `etag`. */
  fetchGuides(etag: string | null): Promise<Versioned<Guide[]> | null> {
    return this.client.requestChangedData('/guides', etag);
  }
}
