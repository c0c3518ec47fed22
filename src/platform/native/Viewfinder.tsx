import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { ViewfinderProps } from '../camera';

export function Viewfinder({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onUnavailable,
  style,
}: ViewfinderProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const hasStartedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  async function handleStarted(): Promise<void> {
    hasStartedRef.current = true;
    setIsRunning(true);
    const device = await getDefaultCameraDevice('back');
    const capabilities = { hasTorch: device?.hasTorch ?? false };
    setHasTorch(capabilities.hasTorch);
    onReady(capabilities);
  }

  function handleError(): void {
    // A running session also reports harmless failures, such as a superseded torch request.
    if (isActive && !isRunning) {
      onUnavailable();
    }
  }

  // CameraX reports a camera that another app holds as an interruption, not an error.
  function handleInterruption(): void {
    if (!hasStartedRef.current) {
      handleError();
    }
  }

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // A phone held flat over a letter has no reliable physical orientation.
      orientationSource="interface"
      // CameraX rejects even `off` on a stopped camera, or one without a torch.
      torchMode={isRunning && hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      onInterruptionStarted={handleInterruption}
      style={style}
    />
  );
}
