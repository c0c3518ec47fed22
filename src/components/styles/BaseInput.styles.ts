import { createThemedStyles, spacing, typography } from '../../theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    // The enclosing frame draws the focus outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 72,
    paddingVertical: spacing.rowPadding,
    textAlignVertical: 'top',
  },
}));
