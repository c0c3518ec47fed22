import { AppState } from 'react-native';

import type { Unsubscribe } from '../../platform';
import {
  addCalendarDays,
  getJapanDate,
  getJapanInstant,
} from '../../utils/calendarDate';
import { deviceChanged } from '../slices/deviceSlice';
import type { AppStore } from '../types';

/** Updates today's date at midnight in Japan and on return to the foreground. */
export function trackToday(store: AppStore): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function updateToday(): void {
    const today = getJapanDate(Date.now());
    const midnight = getJapanInstant(addCalendarDays(today, 1), '00:00');
    store.dispatch(deviceChanged({ today }));
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateToday, midnight.getTime() - Date.now());
  }

  updateToday();
  const subscription = AppState.addEventListener('change', updateToday);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}
