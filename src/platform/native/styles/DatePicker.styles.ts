import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', marginBottom: spacing.md },
});
