import { type ReactElement, useState } from 'react';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import { formatVersionNote, summarizeNames } from '@/lib/text/itemText';
import { formatCount } from '@/lib/text/quantities';
import { startSelectionJob } from '@/stores/commands/jobCommands';
import { getAffectedItems } from '@/stores/ItemSelection';
import type { OverlayProps } from '@/stores/overlayStore';

import { AllVersionsCheckbox } from './AllVersionsCheckbox';

export function DeleteDialog({ selection, isPermanent }: OverlayProps['delete']): ReactElement {
  const services = useServices();
  const { items } = selection;
  const [includesAllVersions, setIncludesAllVersions] = useState(false);
  const sources = getAffectedItems(selection, includesAllVersions);
  const itemCountText = formatCount(items.length, 'item');
  const consequence = isPermanent
    ? `will be deleted from ${services.volumes.getLabel(items[0].volumeId)}. This can’t be undone.`
    : `will stay in the trash for ${formatCount(services.settings.getState().trashRetentionDays, 'day')}.`;

  return (
    <AppDialog
      title={isPermanent ? `Delete ${itemCountText} forever?` : `Delete ${itemCountText}?`}
      buttons={
        <PillButton
          variant={isPermanent ? 'destructive' : 'filled'}
          label={isPermanent ? 'Delete forever' : 'Move to trash'}
          onPress={() => startSelectionJob(services, { op: 'delete', sources, isPermanent })}
        />
      }
    >
      <AppText variant="body">
        <AppText variant="row">{summarizeNames(items)}</AppText>
        {formatVersionNote(sources)} {consequence}
      </AppText>
      <AllVersionsCheckbox
        selection={selection}
        verb="Delete"
        isChecked={includesAllVersions}
        onChange={setIncludesAllVersions}
      />
    </AppDialog>
  );
}
