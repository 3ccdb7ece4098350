import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AppDialog } from '@/components/ui/AppDialog';
import { PillButton } from '@/components/ui/PillButton';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { parseWholeNumber } from '@/lib/text/parseWholeNumber';
import { MAX_RETENTION_DAYS, MIN_RETENTION_DAYS } from '@/stores/storedFormats';

export function RetentionDialog(): ReactElement {
  const { overlays, settings } = useServices();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { dayCount: String(settings.getState().trashRetentionDays) },
  });

  const submitForm = handleSubmit(({ dayCount }) => {
    settings.updateSettings({ trashRetentionDays: Number(dayCount) });
    overlays.closeOverlay();
  });

  return (
    <AppDialog
      title="Keep items in trash"
      ignoresOutsideTap={formState.isDirty}
      buttons={<PillButton label="Save" onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="dayCount"
        label="Days"
        hint="Older items are deleted forever the next time Bifold starts."
        inputMode="numeric"
        autoFocus
        findError={findDayCountError}
        onSubmitEditing={() => submitForm()}
      />
    </AppDialog>
  );
}

function findDayCountError(text: string): string | null {
  const dayCount = parseWholeNumber(text);
  const isValid = dayCount !== null && dayCount >= MIN_RETENTION_DAYS && dayCount <= MAX_RETENTION_DAYS;
  return isValid ? null : `Enter a whole number from ${MIN_RETENTION_DAYS} to ${MAX_RETENTION_DAYS}`;
}
