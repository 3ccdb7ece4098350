import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { describeErrorCode } from '@/lib/errors/describeError';
import type { OverlayProps } from '@/stores/overlayStore';

export function PasswordDialog({ archive, wasRejected, onSubmit }: OverlayProps['password']): ReactElement {
  const { overlays } = useServices();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { password: '' } });

  const submitForm = handleSubmit(({ password }) => overlays.confirmOverlay(() => onSubmit(password)));

  return (
    <AppDialog
      title={describeErrorCode(wasRejected ? 'wrongPassword' : 'passwordRequired').title}
      ignoresOutsideTap={formState.isDirty}
      buttons={<PillButton label="Continue" onPress={submitForm} />}
    >
      <AppText variant="body">
        Enter the password of <AppText variant="row">{archive.name}</AppText>. Bifold doesn’t save it.
      </AppText>
      <TextField
        control={control}
        name="password"
        label="Password"
        isSecret
        autoFocus
        findError={(text) => (text === '' ? 'Enter the password' : null)}
        onSubmitEditing={() => submitForm()}
      />
    </AppDialog>
  );
}
