import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

const line = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  columnGap: spacing.sm,
} as const;

export const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  row: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.rowPadding,
  },
  labelLine: { ...line, alignItems: 'center' },
  valueLine: { ...line, alignItems: 'baseline' },
  editNotice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  editNoticeText: { flex: 1 },
  crop: { marginTop: spacing.xs },
});
