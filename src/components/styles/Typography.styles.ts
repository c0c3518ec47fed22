import { Platform, StyleSheet } from 'react-native';

import { fontWeights, typography } from '../../theme';

export const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  emphasis: { fontWeight: fontWeights.semibold },
  // Android has no named Japanese family; it selects glyph forms by the app's locale list.
  japanese: { fontFamily: Platform.select({ ios: 'Hiragino Sans' }) },
});
