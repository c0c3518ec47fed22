import {
  createThemedStyles,
  fontWeights,
  spacing,
  typography,
} from '../../../theme';

/** Keys other than `headingBlock` are the node types of react-native-markdown-display. */
export const useMarkdownStyles = createThemedStyles(({ colors }) => {
  const heading = { ...typography.heading, color: colors.text };
  const strong = { fontWeight: fontWeights.semibold, color: colors.text };
  const list = { gap: spacing.xs, marginBottom: spacing.rowPadding };
  const listMarker = {
    minWidth: spacing.md,
    marginLeft: spacing.xs,
    marginRight: spacing.xs,
  };

  return {
    body: { ...typography.body, lineHeight: 24, color: colors.textSecondary },
    paragraph: { marginTop: 0, marginBottom: spacing.rowPadding },
    headingBlock: { marginTop: spacing.rowPadding, marginBottom: spacing.sm },
    heading1: heading,
    heading2: heading,
    heading3: { ...typography.body, ...strong },
    strong,
    link: { color: colors.primaryText },
    bullet_list: list,
    ordered_list: list,
    bullet_list_icon: { ...listMarker, fontWeight: fontWeights.bold },
    ordered_list_icon: listMarker,
  };
});
