import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  panel: { backgroundColor: '#ffffff', borderRadius: 12 },
  content: { gap: 16, padding: 16 },
  group: { gap: 6 },
  label: { color: '#4b5563', fontSize: 12, fontWeight: '600' },
  text: { color: '#111827', fontSize: 14 },
  code: { color: '#111827', fontSize: 32, fontWeight: '700', letterSpacing: 4 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    borderColor: '#e5e7eb',
    borderRadius: 8,
    borderWidth: 1,
    padding: 10,
  },
  selectedOption: { backgroundColor: '#eef2ff', borderColor: '#4f46e5' },
});
