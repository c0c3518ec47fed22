import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const ROW_ICON_SIZE = 24;
export const ROW_DIVIDER_INSET =
  spacing.md + ROW_ICON_SIZE + spacing.rowPadding;

export const styles = StyleSheet.create({
  statusText: { gap: spacing.sm, marginTop: spacing.lg },
  banner: { marginTop: spacing.lg },
  pageBadge: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
  rowIcon: { width: ROW_ICON_SIZE, alignItems: 'center' },
});
