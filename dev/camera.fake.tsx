import type { ReactNode } from 'react';

import type {
  Camera,
  PermissionStatus,
  ViewfinderProps,
} from '../src/platform';
import {
  SampleViewfinder,
  type DownloadSample,
} from './samples/SampleViewfinder';
import { useSettings, type SettingsStore } from './settings';

/** Shows sample letters, denies access or uses `deviceCamera`, as the `camera` setting says. */
export function createFakeCamera(
  settingsStore: SettingsStore,
  deviceCamera: Camera,
  downloadSample: DownloadSample,
): Camera {
  async function resolvePermission(
    getDeviceStatus: () => Promise<PermissionStatus>,
  ): Promise<PermissionStatus> {
    const { camera } = settingsStore.getSettings();
    if (camera === 'device') {
      return getDeviceStatus();
    }
    return camera === 'denied' ? 'denied' : 'granted';
  }

  function Viewfinder(props: ViewfinderProps): ReactNode {
    return useSettings(settingsStore).camera === 'device' ? (
      <deviceCamera.Viewfinder {...props} />
    ) : (
      <SampleViewfinder {...props} downloadSample={downloadSample} />
    );
  }

  return {
    getPermissionStatus: () =>
      resolvePermission(deviceCamera.getPermissionStatus),
    requestPermission: () => resolvePermission(deviceCamera.requestPermission),
    Viewfinder,
  };
}
