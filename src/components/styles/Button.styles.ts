import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
