import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  page: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  error: { flexGrow: 1, padding: spacing.md },
});
