import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppDialog } from '@/components/ui/AppDialog';
import { PillButton } from '@/components/ui/PillButton';
import { TextField } from '@/components/ui/TextField';
import { usePaneLocation } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { getArchiveStem } from '@/lib/archives/archiveNames';
import { formatLocationPath } from '@/lib/text/locationText';
import { browseArchive } from '@/stores/commands/browseArchive';
import { startSelectionJob } from '@/stores/commands/jobCommands';
import { getDefaultOutputPaneId, suggestOutputName } from '@/stores/commands/outputDefaults';
import type { OverlayProps } from '@/stores/overlayStore';

import { NameField } from './NameField';

export function ExtractDialog({ archive }: OverlayProps['extract']): ReactElement {
  const services = useServices();
  const destination = usePaneLocation(getDefaultOutputPaneId(services));
  const [defaultName] = useState(() =>
    suggestOutputName(services, destination, { name: getArchiveStem(archive.name), isDir: true }),
  );
  const { control, formState, getValues, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { name: defaultName, password: '' },
  });

  const submitForm = handleSubmit(({ name, password }) => {
    startSelectionJob(
      services,
      { op: 'extract', archive, destination, directoryName: name.trim() },
      { password: password || undefined },
    );
  });

  return (
    <AppDialog
      title={`Extract ${archive.name}`}
      ignoresOutsideTap={formState.isDirty}
      buttons={
        <>
          <PillButton
            variant="text"
            label="Browse"
            onPress={() => browseArchive(services, archive, getValues('password') || undefined)}
          />
          <PillButton label="Extract" onPress={submitForm} />
        </>
      }
    >
      <NameField
        control={control}
        name="name"
        label="Into a new folder"
        hint={`In ${formatLocationPath(destination, services.volumes.getLabel)}`}
        directory={destination}
        onSubmitEditing={() => submitForm()}
      />
      <TextField
        control={control}
        name="password"
        label="Password (if it has one)"
        isSecret
        onSubmitEditing={() => submitForm()}
      />
    </AppDialog>
  );
}
