import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '../../api/types';
import { editSettled } from './editQueueSlice';
import { userDataCleared } from './sessionSlice';

export interface AccountState {
  /** The owner of all cached data. It outlives an expired session. */
  confirmed: Account | null;
}

const initialState: AccountState = { confirmed: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountReceived(state, action: PayloadAction<Account>) {
      state.confirmed = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(editSettled, (state, action) => {
        state.confirmed = action.payload.account ?? state.confirmed;
      })
      .addCase(userDataCleared, () => initialState),
});

export const { accountReceived } = accountSlice.actions;
