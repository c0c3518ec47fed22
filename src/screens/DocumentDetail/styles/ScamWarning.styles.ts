import { createThemedStyles, spacing } from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderColor: colors.danger },
  section: { gap: spacing.sm, padding: spacing.md },
  warning: { backgroundColor: colors.dangerSubtle },
  iconRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
}));
