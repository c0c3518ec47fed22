import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { DatePicker } from './datePicker';
import type { FileCache } from './fileCache';
import type { ImageCompressor } from './imageCompressor';
import type { LocalNotifications } from './localNotifications';
import type { Multipart } from './multipart';
import type { Network } from './network';
import type { PhotoLibrary } from './photoLibrary';
import type { Push } from './push';
import type { SecureStore } from './secureStore';
import type { SystemLinks } from './systemLinks';

/** Everything that the app needs from the phone. An entry point passes it to `App`. */
export interface PlatformServices {
  appleSignIn: AppleSignIn;
  billing: Billing;
  camera: Camera;
  DatePicker: DatePicker;
  fileCache: FileCache;
  imageCompressor: ImageCompressor;
  localNotifications: LocalNotifications;
  multipart: Multipart;
  network: Network;
  photoLibrary: PhotoLibrary;
  push: Push;
  secureStore: SecureStore;
  systemLinks: SystemLinks;
}
