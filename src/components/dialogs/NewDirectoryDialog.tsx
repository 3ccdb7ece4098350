import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AppDialog } from '@/components/ui/AppDialog';
import { PillButton } from '@/components/ui/PillButton';
import { usePaneLocation } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/errors/describeError';
import { createDirectoryInPane } from '@/stores/commands/createDirectoryInPane';
import type { OverlayProps } from '@/stores/overlayStore';

import { NameField } from './NameField';

export function NewDirectoryDialog({ paneId }: OverlayProps['newDirectory']): ReactElement {
  const services = useServices();
  const directory = usePaneLocation(paneId);
  const { control, formState, handleSubmit, setError } = useForm({
    mode: 'onChange',
    defaultValues: { name: '' },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await createDirectoryInPane(services, paneId, name.trim());
      if (services.overlays.getState().overlay?.kind === 'newDirectory') services.overlays.closeOverlay();
    } catch (error) {
      setError('name', { message: describeError(error).title });
    }
  });

  return (
    <AppDialog
      title="New folder"
      ignoresOutsideTap={formState.isDirty}
      buttons={<PillButton label="Create" isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <NameField
        control={control}
        name="name"
        label="Name"
        directory={directory}
        autoFocus
        autoCapitalize="sentences"
        onSubmitEditing={() => submitForm()}
      />
    </AppDialog>
  );
}
