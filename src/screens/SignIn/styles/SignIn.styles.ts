import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
  description: { marginTop: spacing.sm, marginBottom: spacing.lg },
  belowInput: { marginTop: spacing.md },
  statusLine: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  links: { justifyContent: 'space-between' },
});
