import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
});
