import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  overview: { paddingTop: spacing.sm },
  emptyAccount: { flexGrow: 1 },
  offlineBanner: { marginTop: spacing.sm, marginHorizontal: spacing.md },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowPadding,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  searchField: { flex: 1 },
  urgentNotice: { marginTop: spacing.md },
});
