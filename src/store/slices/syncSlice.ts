import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

export interface SyncState {
  consecutiveFailureCount: number;
  isServerUnreachable: boolean;
}

const initialState: SyncState = {
  consecutiveFailureCount: 0,
  isServerUnreachable: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncSucceeded: () => initialState,
    syncFailed(state, action: PayloadAction<{ isServerUnreachable: boolean }>) {
      state.consecutiveFailureCount += 1;
      state.isServerUnreachable = action.payload.isServerUnreachable;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { syncFailed, syncSucceeded } = syncSlice.actions;
