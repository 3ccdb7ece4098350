import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/layout';

export const drawerStyles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8, borderRadius: RADII.group },
});
