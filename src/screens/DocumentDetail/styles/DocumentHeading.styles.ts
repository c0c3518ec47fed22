import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
  texts: { flex: 1 },
  category: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
