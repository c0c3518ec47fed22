import { createThemedStyles, radius, spacing } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  crop: { gap: spacing.xs },
  viewport: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  page: { position: 'absolute' },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flex: 1 },
}));
