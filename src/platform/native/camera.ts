import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '../camera';
import { Viewfinder } from './Viewfinder';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
} as const;

export const camera: Camera = {
  async getPermissionStatus() {
    return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
  },
  async requestPermission() {
    return (await VisionCamera.requestCameraPermission())
      ? 'granted'
      : 'denied';
  },
  Viewfinder,
};
