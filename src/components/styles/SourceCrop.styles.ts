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
  // Drawn over the photo, so that white paper has an edge on a white card.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flex: 1 },
}));
