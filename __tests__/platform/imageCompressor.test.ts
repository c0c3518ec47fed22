import { ImageManipulator } from 'expo-image-manipulator';

import { createImageCompressor } from '../../src/platform/native/imageCompressor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** `byteCounts` are the sizes of successive saves, which are named `saved-0`, `saved-1`, ... */
function setUpCompressor({ width = 1000, height = 1000, byteCounts = [1000] }) {
  let saveCount = 0;
  const context = {
    release: jest.fn(),
    resize: jest.fn(),
    renderAsync: async () => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async () => ({ uri: `saved-${saveCount++}`, width, height }),
    }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  const deleteFile = jest.fn();
  const { compressImage } = createImageCompressor({
    getByteCount: async () => byteCounts[saveCount - 1] ?? byteCounts.at(-1),
    deleteFile,
  });
  return { compressImage, resize: context.resize, deleteFile };
}

test.each([
  [3024, 4032, { height: 2000 }],
  [4032, 3024, { width: 2000 }],
])(
  'a %i x %i photo is resized by its long edge',
  async (width, height, expected) => {
    const { compressImage, resize } = setUpCompressor({ width, height });

    await compressImage('photo.heic');

    expect(resize).toHaveBeenCalledWith(expected);
  },
);

test('a small image is re-encoded but never enlarged', async () => {
  const { compressImage, resize } = setUpCompressor({
    width: 480,
    height: 1200,
  });

  const page = await compressImage('screenshot.png');

  expect(page).toEqual({ uri: 'saved-0', width: 480, height: 1200 });
  expect(resize).not.toHaveBeenCalled();
});

test('a file of 1.5 MB is replaced by one of lower quality', async () => {
  const { compressImage, deleteFile } = setUpCompressor({
    byteCounts: [1_500_000, 1_499_999],
  });

  const page = await compressImage('photo.jpg');

  expect(page.uri).toBe('saved-1');
  expect(deleteFile.mock.calls).toEqual([['saved-0']]);
});

test('an image that never fits is rejected', async () => {
  const { compressImage } = setUpCompressor({ byteCounts: [2_000_000] });

  await expect(compressImage('noise.png')).rejects.toThrow(
    'exceeds 1500000 bytes',
  );
});
