import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionStatus } from './types';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file, which the caller deletes. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** `false` releases the camera. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called once `capturePhoto` can be used. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when the phone has no back camera or cannot start it. */
  onUnavailable(): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /** Never shows the system prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<PermissionStatus>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
