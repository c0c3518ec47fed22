import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  previewArea: { flex: 1 },
});
