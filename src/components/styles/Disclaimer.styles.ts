import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  disclaimer: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  text: { flex: 1 },
});
