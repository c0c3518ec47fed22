import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  banner: {
    gap: spacing.rowPadding,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.rowPadding,
    borderRadius: radius.lg,
  },
  body: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.rowPadding,
  },
  texts: { flex: 1 },
});
