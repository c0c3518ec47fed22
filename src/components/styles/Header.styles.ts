import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  action: { paddingHorizontal: spacing.rowPadding },
});
