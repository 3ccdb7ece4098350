import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useColors } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';
import { findTransferError } from '@/stores/commands/transferCommands';
import { isSameTarget } from '@/stores/dragStore';
import type { PaneId } from '@/stores/PaneState';

interface DropHighlightProps {
  paneId: PaneId;
  path: string;
  borderRadius: number;
  isFilled?: boolean;
}

/** Covers its parent while a drag is over this directory. A target that would refuse the drop stays gray. */
export function DropHighlight({
  paneId,
  path,
  borderRadius,
  isFilled = true,
}: DropHighlightProps): ReactElement | null {
  const services = useServices();
  const colors = useColors();
  const dragState = useStore(services.drag, (state) =>
    isSameTarget(state.target, { paneId, path }) ? state : null,
  );
  if (!dragState?.selection || !dragState.target) return null;

  const isRefused = findTransferError(services, dragState.selection.items, dragState.target) !== null;
  const borderColor = isRefused ? colors.outline : colors.primary;
  const backgroundColor = isRefused ? colors.surfaceVariant : colors.primaryContainer;
  return (
    <View
      testID="drop-highlight"
      style={[styles.highlight, { borderRadius, borderColor }, isFilled && { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', inset: 1, borderWidth: 2, borderStyle: 'dashed', pointerEvents: 'none' },
});
