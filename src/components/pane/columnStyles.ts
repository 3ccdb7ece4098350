import { StyleSheet } from 'react-native';

/** Shared by the rows and the column header, so that they line up. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12 },
  icon: { width: 40 },
  name: { flex: 1 },
  size: { width: 64, textAlign: 'right' },
  date: { width: 92, textAlign: 'right' },
  accessory: { width: 24, alignItems: 'center' },
});
