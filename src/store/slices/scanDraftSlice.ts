import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalImage } from '../../platform';
import { userDataCleared } from './sessionSlice';

export const MAX_PAGE_COUNT = 5;

/** A submitted scan whose outcome is still unknown. A retry resumes it. */
export interface PendingUpload {
  idempotencyKey: string;
  /** Null until the server has answered the upload. */
  documentId: string | null;
}

export interface ScanDraftState {
  pages: LocalImage[];
  pendingUpload: PendingUpload | null;
}

const initialState: ScanDraftState = { pages: [], pendingUpload: null };

export const scanDraftSlice = createSlice({
  name: 'scanDraft',
  initialState,
  reducers: {
    draftPagesChanged(state, action: PayloadAction<LocalImage[]>) {
      state.pages = action.payload;
      state.pendingUpload = null;
    },
    pendingUploadChanged(state, action: PayloadAction<PendingUpload | null>) {
      state.pendingUpload = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(userDataCleared, () => initialState),
});

export const { draftPagesChanged, pendingUploadChanged } =
  scanDraftSlice.actions;
