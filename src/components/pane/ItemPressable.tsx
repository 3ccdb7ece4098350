import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityActionEvent,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';

import { DropHighlight } from '@/components/drag/DropHighlight';
import { playHapticTick } from '@/components/ui/playHapticTick';
import { LONG_PRESS_DURATION_MS, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { usePane } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { VERSION_TAG_LABELS } from '@/lib/text/itemText';
import { isItemCut } from '@/stores/clipboardStore';
import { openFile } from '@/stores/commands/openCommands';
import { addToSelection, getPaneSelection } from '@/stores/commands/selectionCommands';
import { transferToOtherPane } from '@/stores/commands/transferCommands';
import { isItemHighlighted, type PaneId } from '@/stores/PaneState';

/** What a screen reader offers in place of the long press and the drag. */
const ACCESSIBILITY_ACTIONS = [
  { name: 'longpress', label: 'Select' },
  { name: 'copy', label: 'Copy to other pane' },
  { name: 'move', label: 'Move to other pane' },
];

/** Shorter than the list's drag gesture takes, so that a hold which has selected never also counts as a tap. */
const LONG_PRESS_DELAY_MS = LONG_PRESS_DURATION_MS - 60;

export interface PaneItemProps {
  paneId: PaneId;
  item: FileItem;
  isSelecting: boolean;
}

interface ItemPressableProps extends PaneItemProps {
  isSelected: boolean;
  /** The size and date, for the screen reader. */
  details: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The behavior and the state colors that a list row and a grid tile share. */
export function ItemPressable({
  paneId,
  item,
  isSelecting,
  isSelected,
  details,
  style,
  children,
}: ItemPressableProps): ReactElement {
  const services = useServices();
  const colors = useColors();
  const isHighlighted = usePane(paneId, (pane) => isItemHighlighted(pane.highlightedItem, item));
  const isCut = useStore(services.clipboard, (state) => isItemCut(state.content, item));
  const labelParts = [
    item.name,
    item.isDir && 'folder',
    item.versionTag && VERSION_TAG_LABELS[item.versionTag],
    details,
    isCut && 'cut',
    isHighlighted && 'highlighted',
  ];

  function handlePress(): void {
    services.panes.activatePane(paneId);
    if (isSelecting) services.panes.toggleSelection(paneId, getItemKey(item));
    else if (item.isDir) services.panes.openDirectory(paneId, item);
    else openFile(services, item).catch(services.messages.showError);
  }

  function handleLongPress(): void {
    if (addToSelection(services, paneId, item)) playHapticTick();
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    addToSelection(services, paneId, item);
    const selection = getPaneSelection(services, paneId);
    if (selection && (actionName === 'copy' || actionName === 'move'))
      transferToOtherPane(services, selection, actionName);
  }

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={handlePress}
      onLongPress={handleLongPress}
      onAccessibilityAction={handleAccessibilityAction}
      style={({ pressed }) => [
        styles.item,
        style,
        pressed && { backgroundColor: colors.surfaceVariant },
        isHighlighted && { backgroundColor: colors.warningContainer },
        isSelected && { backgroundColor: colors.secondaryContainer },
        isCut && styles.cut,
      ]}
    >
      {item.isDir && <DropHighlight paneId={paneId} path={item.path} borderRadius={RADII.group} />}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { pointerEvents: 'box-only' },
  cut: { opacity: 0.5 },
});
