import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useActivePaneId, useSelectedItems } from '@/hooks/usePane';

import { barStyles } from './barStyles';
import { BarTitle } from './BarTitle';
import { OverflowMenu } from './OverflowMenu';
import { usePaneActions } from './usePaneActions';
import { useSelectionMenuActions } from './useSelectionMenuActions';

export function StackedTopBar(): ReactElement {
  const isSelecting = useSelectedItems(useActivePaneId()).length > 0;
  const paneActions = usePaneActions();
  const { selectAllAction, detailsAction } = useSelectionMenuActions();
  const barActions = isSelecting ? [selectAllAction, detailsAction] : paneActions;

  return (
    <View role="toolbar" collapsable={false} style={barStyles.bar}>
      <BarTitle />
      {barActions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      <OverflowMenu displacedActions={isSelecting ? paneActions : []} />
    </View>
  );
}
