import { act, renderAsync } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from 'react-native-vision-camera';

import { Viewfinder } from '../../src/platform/native/Viewfinder';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: async () => ({ hasTorch: true }),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }),
  }),
}));

async function renderViewfinder() {
  const props = {
    ref: createRef(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  await renderAsync(<Viewfinder {...props} isActive isTorchOn={false} />);
  return props;
}

function emitCameraEvent(propName) {
  return act(async () => Camera.mock.lastCall[0][propName]());
}

test('a photo is returned as a file URI', async () => {
  const { ref } = await renderViewfinder();

  expect(await ref.current.capturePhoto()).toBe('file:///cache/photo.jpg');
});

describe.each(['onError', 'onInterruptionStarted'])('%s', propName => {
  test('makes a camera that has not started unavailable', async () => {
    const { onUnavailable } = await renderViewfinder();

    await emitCameraEvent(propName);

    expect(onUnavailable).toHaveBeenCalled();
  });

  test('leaves a running camera available', async () => {
    const { onUnavailable } = await renderViewfinder();
    await emitCameraEvent('onStarted');

    await emitCameraEvent(propName);

    expect(onUnavailable).not.toHaveBeenCalled();
  });
});
