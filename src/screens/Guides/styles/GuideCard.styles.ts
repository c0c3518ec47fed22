import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  card: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowPadding,
    paddingVertical: spacing.rowPadding,
  },
  texts: { flex: 1, gap: spacing.xxs },
  checkedLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  savedMark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
