import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: spacing.md },
  title: { marginTop: spacing.xs, marginBottom: spacing.sm },
  source: { gap: spacing.xs },
  sourceLink: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  sourceUrl: { flexShrink: 1, minWidth: 0 },
  sourceIcon: { marginTop: spacing.xxs },
});
