import { v4 as createUuid } from 'uuid';

import type { Push, PushMessage } from '../src/platform';
import type { SettingsStore } from './settings';

export interface FakePush extends Push {
  tapNotification(documentId: string): void;
}

export function createFakePush({
  getSettings,
  updateSettings,
}: SettingsStore): FakePush {
  const token = `dev-push-token:${createUuid()}`;
  const listeners = new Set<(message: PushMessage) => void>();

  return {
    async requestPermission() {
      const { notificationPermission, notificationPrompt } = getSettings();
      if (notificationPermission === 'undetermined') {
        updateSettings({
          notificationPermission:
            notificationPrompt === 'grant' ? 'granted' : 'denied',
        });
      }
      return getSettings().notificationPermission;
    },
    async getToken() {
      return getSettings().pushToken === 'present' ? token : null;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tapNotification(documentId) {
      listeners.forEach(listener => listener({ documentId }));
    },
  };
}
