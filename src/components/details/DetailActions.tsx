import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolbarButton } from '@/components/toolbar/ToolbarButton';
import type { Action } from '@/components/ui/Action';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';
import { useVolume } from '@/hooks/useVolume';
import { requestDelete, requestRename } from '@/stores/commands/jobCommands';
import { openFile, shareFile } from '@/stores/commands/openCommands';
import type { ItemSelection } from '@/stores/ItemSelection';

export function DetailActions({ selection }: { selection: ItemSelection }): ReactElement {
  const services = useServices();
  const { confirmOverlay } = services.overlays;
  const colors = useColors();
  const [item] = selection.items;
  const isReadOnly = !useVolume(item.volumeId)?.writable;
  const isOneFile = selection.items.length === 1 && !item.isDir;

  function sendToExternalApp(sendFile: typeof openFile): void {
    confirmOverlay(() => sendFile(services, item).catch(services.messages.showError));
  }

  const actions: Action[] = [
    {
      label: 'Open',
      icon: 'open-in-new',
      isDisabled: !isOneFile,
      onPress: () => sendToExternalApp(openFile),
    },
    {
      label: 'Share',
      icon: 'share-variant-outline',
      isDisabled: !isOneFile,
      onPress: () => sendToExternalApp(shareFile),
    },
    {
      label: 'Rename',
      icon: 'pencil-outline',
      isDisabled: isReadOnly,
      onPress: () => requestRename(services, selection),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDisabled: isReadOnly,
      onPress: () => confirmOverlay(() => requestDelete(services, selection)),
    },
  ];

  return (
    <View role="toolbar" collapsable={false} style={styles.actions}>
      {actions.map((action) => (
        <ToolbarButton
          key={action.label}
          action={action}
          style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, height: 68, gap: 4, borderRadius: RADII.card },
});
