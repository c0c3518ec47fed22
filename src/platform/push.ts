import type { PermissionStatus, Unsubscribe } from './types';

export interface PushMessage {
  documentId: string;
}

export interface Push {
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to `null` without remote push; reminders are then scheduled locally. */
  getToken(): Promise<string | null>;
  /**
   * Calls `listener` when the user taps a reminder, local or remote. A tap
   * that launched the app is delivered to the first listener that subscribes.
   */
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
}
