import { createThemedStyles, radius, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    marginTop: spacing.md,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  subtitle: { marginBottom: spacing.md },
}));
