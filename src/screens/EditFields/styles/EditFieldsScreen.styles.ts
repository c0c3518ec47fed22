import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.rowPadding },
  // The crop belongs to the fields above it, so it sits closer to them.
  sourceCard: { marginTop: -spacing.sm, paddingBottom: spacing.rowPadding },
});
