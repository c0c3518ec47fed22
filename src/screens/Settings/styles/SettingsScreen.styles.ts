import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  leadTime: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.rowPadding,
  },
  footnote: { marginTop: spacing.sm },
  accountActions: { marginTop: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: spacing.sm,
  },
});
