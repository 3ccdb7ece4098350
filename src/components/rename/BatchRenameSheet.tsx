import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import { getParentLocation } from '@/lib/files/locations';
import { createRenamePlanner, type RenamePlan } from '@/lib/rename/createRenamePlanner';
import { DEFAULT_RENAME_RULE, type RenameRule } from '@/lib/rename/RenameRule';
import { formatCount } from '@/lib/text/quantities';
import { startSelectionJob } from '@/stores/commands/jobCommands';
import type { OverlayProps } from '@/stores/overlayStore';

import { RenamePreviewRow } from './RenamePreviewRow';
import { findFirstNumberError, type RenameFormValues, RenameRuleFields } from './RenameRuleFields';

const DEFAULT_VALUES: RenameFormValues = {
  ...DEFAULT_RENAME_RULE,
  firstNumber: String(DEFAULT_RENAME_RULE.firstNumber),
};

export function BatchRenameSheet({ selection: { items } }: OverlayProps['batchRename']): ReactElement {
  const services = useServices();
  const [scope] = useState(() => ({
    items,
    directoryItems: services.listings.getItems(getParentLocation(items[0])),
    nameRules: services.volumes.getProvider(items[0].volumeId).traits,
  }));
  const planRename = useMemo(() => createRenamePlanner(scope), [scope]);
  const { control, handleSubmit } = useForm({ mode: 'onChange', defaultValues: DEFAULT_VALUES });
  // Deferred, so that each typed character shows before the preview of thousands of names follows.
  const values = useDeferredValue(useWatch({ control }));
  const plan = useMemo(() => planRename(createRule(values)), [planRename, values]);
  const rows = useMemo(
    () => [...plan.rows].sort((first, second) => Number(!first.problem) - Number(!second.problem)),
    [plan],
  );

  const submitForm = handleSubmit((submittedValues) => {
    const { request } = planRename(createRule(submittedValues));
    if (request) startSelectionJob(services, request);
  });

  return (
    <BottomSheet
      label={`Rename ${formatCount(items.length, 'item')}`}
      isFullHeight
      footer={
        <>
          <PillButton variant="text" label="Cancel" onPress={services.overlays.closeOverlay} />
          <PillButton label={getSubmitLabel(plan)} isDisabled={plan.request === null} onPress={submitForm} />
        </>
      }
    >
      <FlashList
        data={rows}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<RenameRuleFields control={control} />}
        renderItem={({ item: row }) => <RenamePreviewRow row={row} nameRules={scope.nameRules} />}
      />
    </BottomSheet>
  );
}

function createRule({ firstNumber = '', ...values }: Partial<RenameFormValues>): RenameRule {
  const rule = { ...DEFAULT_RENAME_RULE, ...values };
  return findFirstNumberError(firstNumber) ? rule : { ...rule, firstNumber: Number(firstNumber) };
}

function getSubmitLabel({ changedCount, problemCount }: RenamePlan): string {
  if (problemCount > 0) return `Fix ${formatCount(problemCount, 'name')} first`;
  return changedCount > 0 ? `Rename ${formatCount(changedCount, 'item')}` : 'Rename';
}
