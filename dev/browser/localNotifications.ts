import type {
  LocalNotifications,
  ScheduledNotification,
} from '../../src/platform';
import type { SettingsStore } from '../settings';

export interface FakeLocalNotifications extends LocalNotifications {
  getScheduledNotifications(): ScheduledNotification[];
}

/** Records the schedule and fires nothing. */
export function createFakeLocalNotifications({
  getSettings,
}: SettingsStore): FakeLocalNotifications {
  let schedule: ScheduledNotification[] = [];

  return {
    getPermissionStatus: async () => getSettings().notificationPermission,
    async replaceSchedule(notifications) {
      schedule = notifications.filter(({ fireAt }) => fireAt > new Date());
    },
    async cancelAll() {
      schedule = [];
    },
    getScheduledNotifications: () => schedule,
  };
}
