import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.md, paddingVertical: spacing.rowPadding },
  termLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  reading: { flexShrink: 1 },
});
