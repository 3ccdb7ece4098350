import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ItemIcon } from '@/components/files/ItemIcon';
import { AppDialog } from '@/components/ui/AppDialog';
import { LinearProgress } from '@/components/ui/LinearProgress';
import { ListRow } from '@/components/ui/ListRow';
import { formatByteProgress, formatByteSize } from '@/lib/text/quantities';
import type { OverlayProps } from '@/stores/overlayStore';

export function ProgressDialog({ title, item, doneByteCount }: OverlayProps['progress']): ReactElement {
  const byteCount = useStore(doneByteCount);
  return (
    <AppDialog title={`${title}…`} ignoresOutsideTap>
      <ListRow
        leading={<ItemIcon item={item} />}
        title={item.name}
        isTitleTruncated
        subtitle={byteCount ? formatByteProgress(byteCount, item.size) : formatByteSize(item.size)}
        style={styles.row}
      />
      <LinearProgress label={title} progress={byteCount ? byteCount / item.size : null} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
