import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Versioned } from '../../api/apiClient';
import type { Document } from '../../api/types';
import { editSettled } from './editQueueSlice';
import { userDataCleared } from './sessionSlice';

/** Documents as the server last sent them. Selectors apply the queued edits. */
export interface DocumentsState {
  byId: Record<string, Document>;
  /** Null unless `byId` is exactly the list that carried this ETag. */
  etag: string | null;
  hasLoaded: boolean;
}

const initialState: DocumentsState = { byId: {}, etag: null, hasLoaded: false };

// An unchanged document keeps its identity, so it is neither rendered nor stored again.
function reuseUnchanged(received: Document, cached?: Document): Document {
  return cached && JSON.stringify(cached) === JSON.stringify(received)
    ? cached
    : received;
}

export const documentsSlice = createSlice({
  name: 'documents',
  initialState,
  reducers: {
    documentListReceived(state, action: PayloadAction<Versioned<Document[]>>) {
      const cachedById = original(state.byId);
      const entries = action.payload.data.map(document => [
        document.id,
        reuseUnchanged(document, cachedById?.[document.id]),
      ]);
      return {
        byId: Object.fromEntries(entries),
        etag: action.payload.etag,
        hasLoaded: true,
      };
    },
    documentReceived(state, action: PayloadAction<Document>) {
      state.byId[action.payload.id] = action.payload;
      state.etag = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(editSettled, (state, action) => {
        const { document, deletedDocumentId } = action.payload;
        if (document) {
          state.byId[document.id] = document;
          state.etag = null;
        }
        if (deletedDocumentId) {
          delete state.byId[deletedDocumentId];
          state.etag = null;
        }
      })
      .addCase(userDataCleared, () => initialState),
});

export const { documentListReceived, documentReceived } =
  documentsSlice.actions;
