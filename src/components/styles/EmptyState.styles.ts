import { createThemedStyles, radius, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  state: { alignItems: 'center', paddingHorizontal: spacing.md },
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  compact: { gap: spacing.xs, paddingVertical: spacing.xl + spacing.md },
  illustration: { marginBottom: spacing.md },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  text: { alignSelf: 'stretch' },
  actions: { minWidth: 220, gap: spacing.sm, marginTop: spacing.md },
}));
