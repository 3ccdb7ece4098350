import { type ReactElement, useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ItemIcon } from '@/components/files/ItemIcon';
import { VersionTag } from '@/components/files/VersionTag';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { type AsyncTask, useAsyncResult } from '@/hooks/useAsyncResult';
import { useServices } from '@/hooks/useServices';
import { measureItems, type Measurement } from '@/lib/details/measureItems';
import { describeErrorCode } from '@/lib/errors/describeError';
import { getParentLocation } from '@/lib/files/locations';
import { formatFullDate } from '@/lib/text/dates';
import { describeItems, describeItemType, summarizeNames } from '@/lib/text/itemText';
import { formatLocationPath } from '@/lib/text/locationText';
import { formatByteSize, formatCount } from '@/lib/text/quantities';
import type { OverlayProps } from '@/stores/overlayStore';

import { ChecksumRow } from './ChecksumRow';
import { DetailActions } from './DetailActions';

const KILOBYTE = 1000;

export function DetailsSheet({ selection }: OverlayProps['details']): ReactElement {
  const { getLabel, getProvider } = useServices().volumes;
  const { items } = selection;
  const [firstItem] = items;
  const singleItem = items.length === 1 ? firstItem : null;
  const measureSelection = useCallback<AsyncTask<Measurement>>(
    async (signal, onSnapshot) => measureItems(getProvider(items[0].volumeId), items, { signal, onSnapshot }),
    [getProvider, items],
  );
  const measurement = useAsyncResult(measureSelection).value;

  return (
    <BottomSheet
      label="Details"
      header={
        <ListRow
          title={describeItems(items)}
          subtitle={singleItem ? describeItemType(singleItem) : summarizeNames(items)}
          leading={<ItemIcon item={firstItem} />}
          trailing={singleItem && <VersionTag item={singleItem} />}
          style={styles.header}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <DetailActions selection={selection} />
        <Group footnote={measurement && describeIncompleteCount(measurement)}>
          {measurement && <ValueRow label="Size" value={describeSize(measurement)} />}
          {measurement && items.some((item) => item.isDir) && (
            <ValueRow
              label="Contains"
              value={`${formatCount(measurement.fileCount, 'file')}, ${formatCount(measurement.directoryCount, 'subfolder')}`}
            />
          )}
          {singleItem && singleItem.modifiedAt !== null && (
            <ValueRow label="Modified" value={formatFullDate(singleItem.modifiedAt)} />
          )}
          <ValueRow label="Where" value={formatLocationPath(getParentLocation(firstItem), getLabel)} />
          {singleItem?.remoteId !== undefined && <ValueRow label="Version" value={singleItem.remoteId} />}
          {singleItem && !singleItem.isDir && <ChecksumRow item={singleItem} />}
        </Group>
      </ScrollView>
    </BottomSheet>
  );
}

function describeSize({ state, byteCount }: Measurement): string {
  if (state === 'running') return `Counting… ${formatByteSize(byteCount)}`;
  const exactSize = formatCount(byteCount, 'byte');
  return byteCount < KILOBYTE ? exactSize : `${formatByteSize(byteCount)} (${exactSize})`;
}

/** Why the totals can be too low. */
function describeIncompleteCount({ error, unreadableDirectoryCount }: Measurement): string | undefined {
  if (error) return `The count is incomplete. ${describeErrorCode(error).title}.`;
  return unreadableDirectoryCount > 0
    ? `${formatCount(unreadableDirectoryCount, 'folder')} couldn’t be read.`
    : undefined;
}

const styles = StyleSheet.create({
  header: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  content: { gap: 16, paddingHorizontal: 16 },
});
