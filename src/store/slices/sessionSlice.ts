import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { CalendarDate } from '../../utils/calendarDate';

/** Why the user is back on Welcome. */
export type SessionNotice =
  'expired' | 'accountDeleted' | 'premiumAccountDeleted';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  notice: SessionNotice | null;
  renewedOn: CalendarDate | null;
}

const initialState: SessionState = {
  status: 'restoring',
  notice: null,
  renewedOn: null,
};

/** Every slice that holds a user's data resets on this action. */
export const userDataCleared = createAction('userDataCleared');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = 'signedIn';
      state.notice = null;
    },
    sessionRenewed(state, action: PayloadAction<CalendarDate>) {
      state.renewedOn = action.payload;
    },
    sessionEnded(state, action: PayloadAction<SessionNotice | null>) {
      state.status = 'signedOut';
      state.notice = action.payload;
    },
  },
});

export const { sessionEnded, sessionRenewed, sessionStarted } =
  sessionSlice.actions;
