import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  // The result card covers the letter's bottom edge.
  letter: { marginBottom: -spacing.lg - spacing.xs },
  result: { gap: spacing.sm },
  topLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  category: { flex: 1 },
});
