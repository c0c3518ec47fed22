import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.sm },
  summaryLine: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.rowPadding,
    padding: spacing.md,
  },
  total: { flex: 1, gap: spacing.sm },
  filters: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  search: { flex: 1, marginLeft: spacing.sm },
  heading: { paddingTop: spacing.md + spacing.xs, paddingBottom: spacing.sm },
  rowTexts: { flex: 1, gap: spacing.sm },
  rowFigures: {
    height: 66,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
