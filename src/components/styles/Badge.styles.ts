import { createThemedStyles, radius, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radius.sm,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
}));
