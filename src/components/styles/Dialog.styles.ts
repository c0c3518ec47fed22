import { createThemedStyles, radius, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    margin: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  texts: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  stackedAction: { width: '100%' },
}));
