import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionStatus } from '../../platform';
import { type CalendarDate, getJapanDate } from '../../utils/calendarDate';

export interface DeviceState {
  /** In Japan time. */
  today: CalendarDate;
  isOnline: boolean;
  /** Null until the system has been asked. */
  notificationPermission: PermissionStatus | null;
  /** Null while the phone schedules its own reminders. */
  pushToken: string | null;
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    today: getJapanDate(Date.now()),
    isOnline: true,
    notificationPermission: null,
    pushToken: null,
  }),
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
