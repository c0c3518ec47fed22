import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  banners: { gap: spacing.sm, marginBottom: spacing.sm },
  stack: { gap: spacing.sm },
  badge: { alignItems: 'flex-start' },
  headline: { gap: spacing.xxs },
  prompt: { marginVertical: spacing.sm },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
