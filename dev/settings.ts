import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../src/platform';

/** Every switch of the fakes, with its allowed values. */
export const SETTING_OPTIONS = {
  store: ['available', 'unavailable'],
  purchase: ['succeed', 'cancel', 'fail'],
  restore: ['none', 'monthly', 'yearly', 'fail'],
  notificationPermission: ['undetermined', 'granted', 'denied'],
  notificationPrompt: ['grant', 'deny'],
  pushToken: ['none', 'present'],
  camera: ['samples', 'denied', 'device'],
  appleSignIn: ['succeed', 'cancel', 'fail'],
  network: ['online', 'offline'],
} as const;

export type SettingName = keyof typeof SETTING_OPTIONS;

export type DevSettings = {
  [Name in SettingName]: (typeof SETTING_OPTIONS)[Name][number];
};

const DEFAULT_SETTINGS: DevSettings = {
  store: 'available',
  purchase: 'succeed',
  restore: 'none',
  notificationPermission: 'undetermined',
  notificationPrompt: 'grant',
  pushToken: 'none',
  camera: 'samples',
  appleSignIn: 'succeed',
  network: 'online',
};

export interface SettingsStore {
  getSettings(): DevSettings;
  updateSettings(changes: Partial<DevSettings>): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createSettingsStore(
  initialSettings: Partial<DevSettings> = {},
): SettingsStore {
  let settings = { ...DEFAULT_SETTINGS, ...initialSettings };
  const listeners = new Set<() => void>();

  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useSettings(store: SettingsStore): DevSettings {
  return useSyncExternalStore(store.subscribe, store.getSettings);
}
