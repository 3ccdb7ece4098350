import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getVolumeIcon } from '@/components/files/getVolumeIcon';
import { AppText } from '@/components/ui/AppText';
import { LinearProgress } from '@/components/ui/LinearProgress';
import { Tag } from '@/components/ui/Tag';
import { Tile } from '@/components/ui/Tile';
import { usePaneLocation } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { useVolumeUsage } from '@/hooks/useVolume';
import type { LocalVolume } from '@/lib/device/LocalStorageAccess';
import { ROOT_PATH } from '@/lib/files/paths';
import { formatByteSize } from '@/lib/text/quantities';
import { openLocation } from '@/stores/commands/openLocation';
import type { PaneId } from '@/stores/PaneState';

const GRANT_STATUS_TEXT = {
  granted: undefined,
  missing: 'Tap to allow changes',
  revoked: 'Access was turned off',
};

export function LocalVolumeTile({ paneId, volume }: { paneId: PaneId; volume: LocalVolume }): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const { id: volumeId, grantStatus } = volume;
  const usage = useVolumeUsage(volumeId);
  const isCurrent = usePaneLocation(paneId).volumeId === volumeId;
  const wasRefused = useStore(
    services.localVolumes,
    (state) => grantStatus === 'missing' && state.sdGrants.refusedVolumeIds.includes(volumeId),
  );

  useEffect(() => {
    services.volumes.refreshUsage(volumeId).catch(services.messages.showError);
  }, [services, volumeId]);

  function openVolume(): void {
    if (grantStatus === 'missing' && !wasRefused) {
      services.overlays.closeOverlay();
      navigation.navigate('SdGrant', { paneId, volumeId });
    } else {
      openLocation(services, paneId, { volumeId, path: ROOT_PATH });
    }
  }

  return (
    <Tile
      icon={getVolumeIcon(volume.kind)}
      title={volume.label}
      subtitle={wasRefused ? 'Open and copy files' : GRANT_STATUS_TEXT[grantStatus]}
      trailing={
        grantStatus === 'missing' && <Tag label="Read-only" tone={isCurrent ? 'neutral' : 'primary'} />
      }
      isSelected={isCurrent}
      aria-selected={isCurrent}
      onPress={openVolume}
    >
      {usage && (
        <View style={styles.usage}>
          <View aria-hidden>
            <LinearProgress label="Space used" progress={1 - usage.freeBytes / usage.totalBytes} />
          </View>
          <AppText variant="note" color={isCurrent ? 'onPrimaryContainer' : undefined}>
            {formatByteSize(usage.freeBytes)} free of {formatByteSize(usage.totalBytes)}
          </AppText>
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  usage: { gap: 6, marginTop: 6 },
});
