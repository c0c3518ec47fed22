import { StyleSheet } from 'react-native';

import { radius, sizes } from '../../theme';

export const styles = StyleSheet.create({
  tile: {
    width: sizes.compactControl,
    height: sizes.compactControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
