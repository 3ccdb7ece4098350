import { StyleSheet } from 'react-native';

export const barStyles = StyleSheet.create({
  /** The height is fixed, so that starting a selection moves no row. */
  bar: { height: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
});
