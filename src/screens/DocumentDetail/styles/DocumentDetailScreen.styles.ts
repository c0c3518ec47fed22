import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

const ICON_SIZE = 20;

/** Starts a divider under the text of a row with a leading icon. */
export const ICON_DIVIDER_INSET = spacing.md + ICON_SIZE + spacing.rowPadding;

/** The largest text scale at which "¥99,999,999" in large type fits on one line of a small phone. */
export const AMOUNT_MAX_FONT_SCALE = 1.5;

export const styles = StyleSheet.create({
  guideRow: { paddingVertical: spacing.rowPadding },
  actions: { marginTop: spacing.lg },
  footerButton: { flex: 1, paddingHorizontal: spacing.sm },
  wideFooterButton: { flex: 1.2 },
});
