import {
  createThemedStyles,
  radius,
  spacing,
  typography,
} from '../../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  footer: { gap: spacing.rowPadding },
  summary: { gap: spacing.sm },
  inlineSummary: { flexDirection: 'row', alignItems: 'center' },
  inlineCaption: { flex: 1 },
  // One line height for both text sizes, so that switching mode does not resize the page.
  captionTitle: { lineHeight: typography.title.lineHeight },
  pages: { flexDirection: 'row', gap: spacing.xs },
  page: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  selectedPage: { borderColor: colors.primary },
}));
