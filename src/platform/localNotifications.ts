import type { PermissionStatus } from './types';

export interface ScheduledNotification {
  id: string;
  documentId: string;
  title: string;
  body: string;
  fireAt: Date;
}

/** Reminders that the phone fires by itself. Taps arrive through `Push.onReceive`. */
export interface LocalNotifications {
  /** Never shows the system prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Makes `notifications` the whole schedule, skipping any whose `fireAt` has passed. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes both scheduled and displayed notifications. */
  cancelAll(): Promise<void>;
}
