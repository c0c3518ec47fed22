import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.rowPadding,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.rowPadding,
  },
  lines: { flex: 1 },
  // With very large text, the amount or badge wraps below instead of squeezing the text out.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titleLine: { alignItems: 'flex-start' },
  dateLine: { marginTop: spacing.xs },
  leadingText: { flexGrow: 1, flexBasis: 96, minWidth: 0 },
  trailingButton: { marginRight: -spacing.rowPadding, marginLeft: -spacing.sm },
});
