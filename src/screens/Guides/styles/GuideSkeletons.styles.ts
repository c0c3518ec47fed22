import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.md + spacing.xs },
  article: { gap: spacing.xl, paddingTop: spacing.lg },
  lines: { gap: spacing.sm + spacing.xxs },
});
