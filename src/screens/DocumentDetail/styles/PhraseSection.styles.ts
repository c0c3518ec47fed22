import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  phrase: { gap: spacing.xs, padding: spacing.md },
  japanese: { lineHeight: 32 },
  translation: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.rowPadding,
  },
  english: { flex: 1 },
});
