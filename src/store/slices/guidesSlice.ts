import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Versioned } from '../../api/apiClient';
import type { Guide } from '../../api/types';

export interface GuidesState {
  guides: Guide[];
  etag: string | null;
}

const initialState: GuidesState = { guides: [], etag: null };

export const guidesSlice = createSlice({
  name: 'guides',
  initialState,
  reducers: {
    guidesReceived(state, action: PayloadAction<Versioned<Guide[]>>) {
      state.guides = action.payload.data;
      state.etag = action.payload.etag;
    },
  },
});

export const { guidesReceived } = guidesSlice.actions;
