import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AppDialog } from '@/components/ui/AppDialog';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import { getParentLocation } from '@/lib/files/locations';
import { splitExtension } from '@/lib/files/names';
import { joinPath } from '@/lib/files/paths';
import { startSelectionJob } from '@/stores/commands/jobCommands';
import type { OverlayProps } from '@/stores/overlayStore';

import { NameField } from './NameField';
import { useExposedVersions } from './useExposedVersions';

export function RenameDialog({ selection }: OverlayProps['rename']): ReactElement {
  const services = useServices();
  const { overlays, panes } = services;
  const [item] = selection.items;
  const directory = getParentLocation(item);
  const { chosenItems, checkbox } = useExposedVersions(selection, 'Rename');
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { name: item.name },
  });

  const submitForm = handleSubmit(({ name }) => {
    const newName = name.trim();
    if (newName === item.name) return overlays.closeOverlay();
    startSelectionJob(services, {
      op: 'rename',
      renames: chosenItems.map((chosenItem) => ({ item: chosenItem, newName })),
    });
    panes.updatePane(panes.getState().activePaneId, { highlightedKey: joinPath(directory.path, newName) });
  });

  return (
    <AppDialog
      title={item.isDir ? 'Rename folder' : 'Rename file'}
      ignoresOutsideTap={formState.isDirty}
      buttons={<PillButton label="Rename" onPress={submitForm} />}
    >
      <NameField
        control={control}
        name="name"
        label="Name"
        directory={directory}
        ownPath={item.path}
        selectedLength={splitExtension(item.name, item.isDir).stem.length}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      {checkbox}
    </AppDialog>
  );
}
