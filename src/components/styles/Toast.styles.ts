import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../theme';

/** Height of the tallest Footer plus a gap. */
export const FOOTER_CLEARANCE = 140;

export const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    marginHorizontal: spacing.md,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
});
