import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  headline: {
    gap: spacing.sm,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  title: { marginTop: spacing.md },
  banner: { marginTop: spacing.md },
  plans: { gap: spacing.sm },
  unavailable: {
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: spacing.lg,
  },
  footer: { gap: spacing.xs },
  renewalNote: { marginBottom: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  restoreLink: { marginRight: 'auto' },
});
