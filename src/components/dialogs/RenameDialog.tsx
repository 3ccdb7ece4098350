import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppDialog } from '@/components/ui/AppDialog';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import { getParentLocation } from '@/lib/files/locations';
import { splitExtension } from '@/lib/files/names';
import type { RenameRequest } from '@/lib/jobs/JobRequest';
import { highlightNewName } from '@/stores/commands/highlightNewName';
import { startSelectionJob } from '@/stores/commands/jobCommands';
import { addVersionRenames } from '@/stores/ItemSelection';
import type { OverlayProps } from '@/stores/overlayStore';

import { AllVersionsCheckbox } from './AllVersionsCheckbox';
import { NameField } from './NameField';

export function RenameDialog({ selection }: OverlayProps['rename']): ReactElement {
  const services = useServices();
  const { overlays, panes } = services;
  const [item] = selection.items;
  const directory = getParentLocation(item);
  const [includesAllVersions, setIncludesAllVersions] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { name: item.name },
  });

  const submitForm = handleSubmit(({ name }) => {
    const newName = name.trim();
    if (newName === item.name) return overlays.closeOverlay();
    const request: RenameRequest = { op: 'rename', renames: [{ item, newName }] };
    startSelectionJob(services, includesAllVersions ? addVersionRenames(request, selection) : request);
    highlightNewName(services, panes.getState().activePaneId, newName);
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
      <AllVersionsCheckbox
        selection={selection}
        verb="Rename"
        isChecked={includesAllVersions}
        onChange={setIncludesAllVersions}
      />
    </AppDialog>
  );
}
