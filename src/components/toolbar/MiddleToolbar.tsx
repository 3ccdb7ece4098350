import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { barStyles } from './barStyles';
import { ToolbarButton } from './ToolbarButton';
import { useItemActions } from './useItemActions';

/** Between the stacked panes, adjacent to both. */
export function MiddleToolbar(): ReactElement {
  return (
    <View role="toolbar" collapsable={false} style={[barStyles.bar, styles.bar]}>
      {useItemActions().map((action) => (
        <ToolbarButton key={action.label} action={action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 0 },
  button: { flexGrow: 1 },
});
