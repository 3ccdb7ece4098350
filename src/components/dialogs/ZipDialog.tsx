import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppDialog } from '@/components/ui/AppDialog';
import { Group } from '@/components/ui/Group';
import { PillButton } from '@/components/ui/PillButton';
import { RadioRow } from '@/components/ui/RadioRow';
import { usePaneLocation } from '@/hooks/usePane';
import { usePaneNames } from '@/hooks/usePaneNames';
import { useServices } from '@/hooks/useServices';
import { completeZipName, ZIP_EXTENSION } from '@/lib/files/completeZipName';
import { formatLocationPath } from '@/lib/text/locationText';
import { startSelectionJob } from '@/stores/commands/jobCommands';
import { getDefaultOutputPaneId, suggestOutputName } from '@/stores/commands/outputDefaults';
import type { OverlayProps } from '@/stores/overlayStore';
import { PANE_IDS, type PaneId } from '@/stores/PaneState';

import { NameField } from './NameField';

export function ZipDialog({ selection: { items } }: OverlayProps['zip']): ReactElement {
  const services = useServices();
  const paneNames = usePaneNames();
  const [outputPaneId, setOutputPaneId] = useState(() => getDefaultOutputPaneId(services));
  const destination = usePaneLocation(outputPaneId);
  const [defaultName] = useState(() =>
    suggestOutputName(services, destination, { name: items[0].name + ZIP_EXTENSION, isDir: false }),
  );
  const { clearErrors, control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { name: defaultName },
  });

  const submitForm = handleSubmit(({ name }) => {
    const archiveName = completeZipName(name.trim());
    startSelectionJob(services, { op: 'zip', sources: items, destination, archiveName });
  });

  function selectOutputPane(paneId: PaneId): void {
    setOutputPaneId(paneId);
    clearErrors();
  }

  return (
    <AppDialog
      title="Create a zip"
      ignoresOutsideTap={formState.isDirty}
      buttons={<PillButton label="Create" onPress={submitForm} />}
    >
      <NameField
        control={control}
        name="name"
        label="Archive name"
        completeName={completeZipName}
        directory={destination}
        onSubmitEditing={() => submitForm()}
      />
      <Group>
        {PANE_IDS.map((paneId) => (
          <RadioRow
            key={paneId}
            title={`In the ${paneNames[paneId].toLowerCase()}`}
            subtitle={formatLocationPath(services.panes.getPane(paneId), services.volumes.getLabel)}
            isChecked={paneId === outputPaneId}
            onPress={() => selectOutputPane(paneId)}
          />
        ))}
      </Group>
    </AppDialog>
  );
}
