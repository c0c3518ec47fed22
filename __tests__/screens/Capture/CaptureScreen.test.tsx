import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';

import { syncAll } from '../../../src/store';
import { createTestPlatform } from '../../support/createTestPlatform';
import { pressControl } from '../../support/renderApp';
import { renderScanFlow, takePhotos } from '../../support/renderScanFlow';

function renderWithCameraDenied() {
  const platform = createTestPlatform();
  platform.camera.requestPermission.mockResolvedValue('denied');
  platform.camera.getPermissionStatus.mockResolvedValue('denied');
  return renderScanFlow(platform);
}

function changeAppState(appState) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('adding pages', () => {
  test('Submit is disabled without a page', async () => {
    await renderScanFlow();

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('only the compressed copy of a photo is kept', async () => {
    const { getDeletedUris, getPageUris } = await renderScanFlow();

    await takePhotos(1);

    expect(getPageUris()).toEqual(['file:///photo-1.jpg']);
    expect(getDeletedUris()).toEqual(['file:///photo-1']);
  });

  test('the shutter and the library are disabled at five pages', async () => {
    await renderScanFlow();

    await takePhotos(5);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Library' })).toBeDisabled();
  });

  test('picked photos beyond the limit are reported', async () => {
    const { platform, getPageUris } = await renderScanFlow();
    await takePhotos(4);
    platform.photoLibrary.pickPhotos.mockResolvedValue(['a', 'b', 'c']);

    await pressControl('Library');

    expect(getPageUris().at(-1)).toBe('a.jpg');
    expect(screen.getByText(/we left out 2 photos/)).toBeOnTheScreen();
  });

  test('an undecodable photo is reported and the others are added', async () => {
    const { platform, getPageUris } = await renderScanFlow();
    platform.photoLibrary.pickPhotos.mockResolvedValue(['corrupt', 'valid']);
    platform.imageCompressor.compressImage.mockRejectedValueOnce(new Error());

    await pressControl('Library');

    expect(getPageUris()).toEqual(['valid.jpg']);
    expect(screen.getByText('We could not open 1 photo.')).toBeOnTheScreen();
  });

  test('a failed capture is reported', async () => {
    const { platform } = await renderScanFlow();
    platform.camera.capturePhoto.mockRejectedValueOnce(new Error());

    await takePhotos(1);

    expect(screen.getByText(/could not take the photo/)).toBeOnTheScreen();
  });
});

describe('editing pages', () => {
  test('a retake replaces the selected page, even at five pages', async () => {
    const { getPageUris } = await renderScanFlow();
    await takePhotos(5);

    await pressControl('Page 2');
    await pressControl('Retake');
    await takePhotos(1);

    expect(getPageUris()).toEqual(
      [1, 6, 3, 4, 5].map(number => `file:///photo-${number}.jpg`),
    );
  });

  test('Delete removes the selected page', async () => {
    const { getPageUris } = await renderScanFlow();
    await takePhotos(2);

    await pressControl('Page 1');
    await pressControl('Delete');

    expect(getPageUris()).toEqual(['file:///photo-2.jpg']);
  });

  test('a screen reader can reorder pages', async () => {
    const { getPageUris } = await renderScanFlow();
    await takePhotos(2);

    await fireEventAsync(
      screen.getByRole('button', { name: 'Page 2' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'moveEarlier' },
      },
    );

    expect(getPageUris()).toEqual([
      'file:///photo-2.jpg',
      'file:///photo-1.jpg',
    ]);
  });
});

describe('without a camera', () => {
  test('denied access links to the system settings', async () => {
    const { platform } = await renderWithCameraDenied();

    await pressControl('Open Settings');

    expect(platform.systemLinks.openAppSettings).toHaveBeenCalled();
  });

  test('a library photo can still be submitted', async () => {
    const { platform } = await renderWithCameraDenied();
    platform.photoLibrary.pickPhotos.mockResolvedValue(['picked']);

    await pressControl('Pick from photo library');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });

  test('the viewfinder appears after access is granted in the system settings', async () => {
    const { platform } = await renderWithCameraDenied();
    await changeAppState('background');
    platform.camera.getPermissionStatus.mockResolvedValue('granted');

    await changeAppState('active');

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });

  test('a camera that did not start can be restarted', async () => {
    await renderScanFlow();
    await fireEventAsync(screen.getByTestId('viewfinder'), 'unavailable');

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('leaving', () => {
  test('an empty draft closes without a question', async () => {
    const { getRouteNames } = await renderScanFlow();

    await pressControl('Close');

    expect(getRouteNames()).toEqual(['Tracker']);
  });

  test('Keep leaves the pages in place', async () => {
    const { getPageUris } = await renderScanFlow();
    await takePhotos(1);

    await pressControl('Close');
    await pressControl('Keep');

    expect(getPageUris()).toHaveLength(1);
  });

  test('Discard closes the screen and deletes the photos', async () => {
    const { getDeletedUris, getRouteNames } = await renderScanFlow();
    await takePhotos(1);

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(() =>
      expect(getDeletedUris()).toContain('file:///photo-1.jpg'),
    );
    expect(getRouteNames()).toEqual(['Tracker']);
  });

  test('a photo that is compressed after the screen closed is deleted', async () => {
    const { platform, getDeletedUris, getPageUris } = await renderScanFlow();
    let finishCompression;
    platform.imageCompressor.compressImage.mockReturnValue(
      new Promise(resolve => (finishCompression = resolve)),
    );
    await takePhotos(1);
    await pressControl('Close');

    await act(async () =>
      finishCompression({ uri: 'late.jpg', width: 1, height: 1 }),
    );

    expect(getDeletedUris()).toContain('late.jpg');
    expect(getPageUris()).toEqual([]);
  });

  test('Submit with no scans left opens the Paywall without an upload', async () => {
    const { server, store, getRouteNames } = await renderScanFlow();
    server.account.quota.used = 10;
    await act(() => store.dispatch(syncAll()));
    await takePhotos(1);

    await pressControl('Submit');

    expect(getRouteNames()).toEqual(['Tracker', 'Capture', 'Paywall']);
    expect(server.getRequests('POST /documents')).toEqual([]);
  });
});
