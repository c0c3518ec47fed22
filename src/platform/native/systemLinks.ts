import { Linking } from 'react-native';

import type { SystemLinks } from '../systemLinks';

export const systemLinks: SystemLinks = {
  openAppSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
};
