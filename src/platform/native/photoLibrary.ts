import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibrary } from '../photoLibrary';

/** Uses the system photo picker, which needs no permission on either platform. */
export const photoLibrary: PhotoLibrary = {
  async pickPhotos(selectionLimit) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
    });
    if (errorCode !== undefined) {
      throw new Error(`launchImageLibrary failed with errorCode=${errorCode}`);
    }
    return assets.flatMap(asset => asset.uri ?? []);
  },
};
