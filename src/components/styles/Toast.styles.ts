import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../theme';

/** Height of a one-row Footer plus a gap. */
export const FOOTER_CLEARANCE = sizes.control + spacing.xl;

export const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    marginHorizontal: spacing.md,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
});
