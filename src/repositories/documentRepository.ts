import type { ApiClient, Versioned } from '../api/apiClient';
import type { Document, DocumentEdit } from '../api/types';
import type { Multipart } from '../platform';

export class DocumentRepository {
  constructor(
    private readonly client: ApiClient,
    private readonly multipart: Multipart,
  ) {}

  /** Resolves to null when the list still has `etag`. */
  fetchDocuments(etag: string | null): Promise<Versioned<Document[]> | null> {
    return this.client.requestChangedData('/documents', etag);
  }

  fetchDocument(documentId: string, signal: AbortSignal): Promise<Document> {
    return this.client.requestData({ url: `/documents/${documentId}`, signal });
  }

  editDocument(documentId: string, edit: DocumentEdit): Promise<Document> {
    return this.client.requestData({
      method: 'PATCH',
      url: `/documents/${documentId}`,
      data: edit,
    });
  }

  deleteDocument(documentId: string): Promise<void> {
    return this.client.requestData({
      method: 'DELETE',
      url: `/documents/${documentId}`,
    });
  }

  /** The request has no timeout of its own: the caller ends it with `signal`. */
  async uploadPages(
    pageUris: readonly string[],
    idempotencyKey: string,
    signal: AbortSignal,
  ): Promise<Document> {
    const formData = new FormData();
    for (const [index, uri] of pageUris.entries()) {
      await this.multipart.appendFile(formData, 'pages', {
        uri,
        name: `page-${index + 1}.jpg`,
        type: 'image/jpeg',
      });
    }
    return this.client.requestData({
      method: 'POST',
      url: '/documents',
      data: formData,
      headers: {
        // Android refuses a FormData body under any other content type.
        'Content-Type': 'multipart/form-data',
        'Idempotency-Key': idempotencyKey,
      },
      timeout: 0,
      signal,
    });
  }

  cancelUpload(idempotencyKey: string): Promise<void> {
    return this.client.requestData({
      method: 'DELETE',
      url: `/uploads/${idempotencyKey}`,
    });
  }
}
