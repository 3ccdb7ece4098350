import type { ReactElement } from 'react';

import { getVolumeIcon } from '@/components/files/getVolumeIcon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePaneLocation } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import type { Connection } from '@/lib/connections/Connection';
import { ROOT_PATH } from '@/lib/files/paths';
import { describeConnection } from '@/lib/text/connectionText';
import { openLocation } from '@/stores/commands/openLocation';
import type { PaneId } from '@/stores/PaneState';

import { drawerStyles } from './drawerStyles';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Edit or remove' }];

export function ConnectionRow({
  paneId,
  connection,
}: {
  paneId: PaneId;
  connection: Connection;
}): ReactElement {
  const services = useServices();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isCurrent = usePaneLocation(paneId).volumeId === connection.id;
  const openSheet = () => services.overlays.openOverlay({ kind: 'connection', connection, paneId });

  return (
    <ListRow
      title={connection.name}
      isTitleTruncated
      subtitle={describeConnection(connection)}
      leading={<IconCircle icon={getVolumeIcon(connection.kind)} tone={isCurrent ? 'primary' : 'accent'} />}
      trailing={!isOnline && <Tag label="Offline" />}
      aria-selected={isCurrent}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openSheet}
      onPress={() => openLocation(services, paneId, { volumeId: connection.id, path: ROOT_PATH })}
      onLongPress={openSheet}
      style={[drawerStyles.row, isCurrent && { backgroundColor: colors.secondaryContainer }]}
    />
  );
}
