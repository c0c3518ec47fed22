import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useExternalLinks } from '../../../navigation/useExternalLinks';
import {
  type PermissionStatus,
  usePlatform,
  type ViewfinderHandle,
  type ViewfinderProps,
} from '../../../platform';

export type CameraProblem = 'denied' | 'unavailable';

export interface CameraControls {
  problem: CameraProblem | null;
  /** Null while the viewfinder must stay unmounted. */
  viewfinderProps: ViewfinderProps | null;
  isReady: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  capturePhoto(): Promise<string>;
  toggleTorch(): void;
  /** Opens the system settings for `denied`, and restarts the camera for `unavailable`. */
  resolveProblem(): void;
}

type CameraSession =
  | { status: 'starting' | 'unavailable' }
  | { status: 'ready'; hasTorch: boolean };

function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsInForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

function useCameraPermission(isInForeground: boolean): PermissionStatus {
  const { camera } = usePlatform();
  const [permission, setPermission] =
    useState<PermissionStatus>('undetermined');

  useEffect(() => {
    camera
      .requestPermission()
      .then(setPermission, () => setPermission('denied'));
  }, [camera]);

  // The user may return from the system settings with access granted.
  useEffect(() => {
    if (isInForeground && permission === 'denied') {
      camera.getPermissionStatus().then(status => {
        if (status === 'granted') {
          setPermission(status);
        }
      });
    }
  }, [camera, isInForeground, permission]);

  return permission;
}

function getProblem(
  permission: PermissionStatus,
  session: CameraSession,
): CameraProblem | null {
  if (permission === 'denied') {
    return 'denied';
  }
  return session.status === 'unavailable' ? 'unavailable' : null;
}

export function useCameraControls(isScreenFocused: boolean): CameraControls {
  const { openAppSettings } = useExternalLinks();
  const isInForeground = useIsInForeground();
  const permission = useCameraPermission(isInForeground);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [session, setSession] = useState<CameraSession>({ status: 'starting' });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const problem = getProblem(permission, session);

  const onReady = useCallback<ViewfinderProps['onReady']>(
    ({ hasTorch }) => setSession({ status: 'ready', hasTorch }),
    [],
  );
  const onUnavailable = useCallback(
    () => setSession({ status: 'unavailable' }),
    [],
  );

  return {
    problem,
    viewfinderProps:
      permission === 'granted' && problem === null
        ? {
            ref: viewfinderRef,
            isActive: isScreenFocused && isInForeground,
            isTorchOn,
            onReady,
            onUnavailable,
          }
        : null,
    isReady: session.status === 'ready',
    hasTorch: session.status === 'ready' && session.hasTorch,
    isTorchOn,
    async capturePhoto() {
      if (viewfinderRef.current === null) {
        throw new Error('capturePhoto was called with no mounted Viewfinder');
      }
      return viewfinderRef.current.capturePhoto();
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    resolveProblem() {
      if (problem === 'denied') {
        openAppSettings();
      } else {
        setSession({ status: 'starting' });
      }
    },
  };
}
