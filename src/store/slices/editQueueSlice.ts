import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import type {
  Account,
  AccountEdit,
  Document,
  DocumentEdit,
} from '../../api/types';
import { userDataCleared } from './sessionSlice';

export type EditRequest =
  | { kind: 'editDocument'; documentId: string; edit: DocumentEdit }
  | { kind: 'deleteDocument'; documentId: string }
  | { kind: 'editAccount'; edit: AccountEdit }
  | { kind: 'cancelUpload'; idempotencyKey: string; documentId: string | null };

export type QueuedEdit = EditRequest & { id: string; createdAt: string };

/** What the server confirmed. It replaces the queued edit in the same action. */
export interface EditResult {
  document?: Document;
  deletedDocumentId?: string | null;
  account?: Account;
}

export interface EditQueueState {
  edits: QueuedEdit[];
}

const initialState: EditQueueState = { edits: [] };

export const editQueueSlice = createSlice({
  name: 'editQueue',
  initialState,
  reducers: {
    editQueued: {
      prepare: (request: EditRequest) => ({
        payload: {
          ...request,
          id: createUuid(),
          createdAt: new Date().toISOString(),
        },
      }),
      reducer(state, action: PayloadAction<QueuedEdit>) {
        state.edits.push(action.payload);
      },
    },
    editSettled(state, action: PayloadAction<EditResult & { editId: string }>) {
      state.edits = state.edits.filter(
        ({ id }) => id !== action.payload.editId,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(userDataCleared, () => initialState),
});

export const { editQueued, editSettled } = editQueueSlice.actions;
