import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    marginHorizontal: spacing.md,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
});
