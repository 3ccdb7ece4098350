import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AllVersionsCheckbox } from '@/components/dialogs/AllVersionsCheckbox';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import { getParentLocation } from '@/lib/files/locations';
import { createRenamePlanner, type RenamePlan, type RenameRow } from '@/lib/rename/createRenamePlanner';
import { DEFAULT_RENAME_RULE, type RenameRule } from '@/lib/rename/RenameRule';
import { parseWholeNumber } from '@/lib/text/parseWholeNumber';
import { formatCount } from '@/lib/text/quantities';
import { startSelectionJob } from '@/stores/commands/jobCommands';
import { addVersionRenames } from '@/stores/ItemSelection';
import type { OverlayProps } from '@/stores/overlayStore';

import { RenamePreviewRow } from './RenamePreviewRow';
import { type RenameFormValues, RenameRuleFields } from './RenameRuleFields';

const DEFAULT_VALUES: RenameFormValues = {
  ...DEFAULT_RENAME_RULE,
  firstNumber: String(DEFAULT_RENAME_RULE.firstNumber),
};

export function BatchRenameSheet({ selection }: OverlayProps['batchRename']): ReactElement {
  const services = useServices();
  const { items } = selection;
  const [includesAllVersions, setIncludesAllVersions] = useState(false);
  const [scope] = useState(() => ({
    items,
    directoryItems: services.listings.getItems(getParentLocation(items[0])),
    nameRules: services.volumes.getProvider(items[0].volumeId).traits,
  }));
  const planRename = useMemo(() => createRenamePlanner(scope), [scope]);
  const { control, formState, handleSubmit } = useForm({ mode: 'onChange', defaultValues: DEFAULT_VALUES });
  // Deferred, so that each typed character shows before the preview of thousands of names follows.
  const values = useDeferredValue(useWatch({ control }));
  const plan = useMemo(() => planRename(createRule(values)), [planRename, values]);
  const rows = useMemo(() => [...plan.rows].sort(compareProblemsFirst), [plan]);
  const isNumberValid = parseWholeNumber(values.firstNumber ?? '') !== null;

  const submitForm = handleSubmit((submittedValues) => {
    const { request } = planRename(createRule(submittedValues));
    if (request)
      startSelectionJob(services, includesAllVersions ? addVersionRenames(request, selection) : request);
  });

  return (
    <BottomSheet
      label={`Rename ${formatCount(items.length, 'item')}`}
      isFullHeight
      ignoresOutsideTap={formState.isDirty}
      dismissLabel="Cancel"
      footer={
        <PillButton
          label={isNumberValid ? getSubmitLabel(plan) : 'Fix the number first'}
          isDisabled={plan.request === null || !isNumberValid}
          onPress={submitForm}
        />
      }
    >
      <FlashList
        data={rows}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            <RenameRuleFields control={control} />
            <AllVersionsCheckbox
              selection={selection}
              verb="Rename"
              isChecked={includesAllVersions}
              onChange={setIncludesAllVersions}
            />
          </View>
        }
        renderItem={({ item: row }) => <RenamePreviewRow row={row} nameRules={scope.nameRules} />}
      />
    </BottomSheet>
  );
}

function createRule({ firstNumber = '', ...values }: Partial<RenameFormValues>): RenameRule {
  return {
    ...DEFAULT_RENAME_RULE,
    ...values,
    firstNumber: parseWholeNumber(firstNumber) ?? DEFAULT_RENAME_RULE.firstNumber,
  };
}

function compareProblemsFirst(first: RenameRow, second: RenameRow): number {
  return Number(!first.problem) - Number(!second.problem);
}

function getSubmitLabel({ changedCount, problemCount }: RenamePlan): string {
  if (problemCount > 0) return `Fix ${formatCount(problemCount, 'name')} first`;
  return changedCount > 0 ? `Rename ${formatCount(changedCount, 'item')}` : 'Rename';
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: 16, paddingBottom: 4 },
});
