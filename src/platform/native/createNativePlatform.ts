import type { AppConfig } from '../appConfig';
import type { PlatformServices } from '../platformServices';
import { appleSignIn } from './appleSignIn';
import { billing } from './billing';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { fileCache } from './fileCache';
import { createImageCompressor } from './imageCompressor';
import { multipart } from './multipart';
import { createNetwork } from './network';
import { createLocalNotifications, createPush } from './notifications';
import { photoLibrary } from './photoLibrary';
import { secureStore } from './secureStore';
import { systemLinks } from './systemLinks';
import { deleteOrphanedPhotos, temporaryFiles } from './temporaryFiles';

/** Call once, at startup. */
export function createNativePlatform(config: AppConfig): PlatformServices {
  deleteOrphanedPhotos();

  return {
    appleSignIn,
    billing,
    camera,
    DatePicker,
    fileCache,
    imageCompressor: createImageCompressor(temporaryFiles),
    localNotifications: createLocalNotifications(),
    multipart,
    network: createNetwork(config.apiUrl),
    photoLibrary,
    push: createPush(),
    secureStore,
    systemLinks,
  };
}
