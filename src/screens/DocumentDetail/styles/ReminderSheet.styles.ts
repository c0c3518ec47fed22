import { StyleSheet } from 'react-native';

import { spacing, typography } from '../../../theme';
import { ICON_DIVIDER_INSET } from './DocumentDetailScreen.styles';

export const styles = StyleSheet.create({
  switchRow: { minHeight: 56 },
  enableRow: { paddingLeft: ICON_DIVIDER_INSET },
  // Two lines are reserved, so that the sheet keeps its height as the sentence changes.
  schedule: {
    minHeight: 2 * typography.bodySmall.lineHeight,
    marginVertical: spacing.md,
  },
});
