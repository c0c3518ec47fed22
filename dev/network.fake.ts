import type { Network } from '../src/platform';
import type { SettingsStore } from './settings';

/** Follows `deviceNetwork`, and also reports offline while the `network` setting says so. */
export function createFakeNetwork(
  settingsStore: SettingsStore,
  deviceNetwork: Network,
): Network {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      let wasOnline: boolean | null = null;

      function notifyIfChanged(): void {
        const isOnline =
          isDeviceOnline && settingsStore.getSettings().network === 'online';
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      }

      const unsubscribeFromSettings = settingsStore.subscribe(notifyIfChanged);
      const unsubscribeFromDevice = deviceNetwork.subscribe(isOnline => {
        isDeviceOnline = isOnline;
        notifyIfChanged();
      });
      return () => {
        unsubscribeFromSettings();
        unsubscribeFromDevice();
      };
    },
  };
}
