import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/Action';
import type { IconName } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { usePaneLocation } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { describeErrorCode, type ErrorCode } from '@/lib/errors/describeError';
import { refreshLocation } from '@/stores/commands/refreshPanes';
import type { PaneId } from '@/stores/PaneState';

const ERROR_ICONS: Partial<Record<ErrorCode, IconName>> = {
  offline: 'cloud-off-outline',
  unreachable: 'server-network-off',
  timeout: 'timer-sand',
  accessDenied: 'lock-outline',
  secretMissing: 'key-outline',
  grantRevoked: 'micro-sd',
  volumeUnavailable: 'micro-sd',
};

interface PaneErrorProps {
  paneId: PaneId;
  errorCode: ErrorCode;
  bottomInset: number;
}

export function PaneError({ paneId, errorCode, bottomInset }: PaneErrorProps): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const location = usePaneLocation(paneId);
  const { volumeId } = location;
  const isRemote = services.connections.findConnection(volumeId) !== undefined;
  const { title, advice } = describeErrorCode(errorCode);

  function retryListing(): void {
    // Reading the local volumes again finds a reinserted card, and reloads the panes that are on them.
    const refresh = isRemote ? refreshLocation(services, location) : services.localVolumes.refreshVolumes();
    refresh.catch(services.messages.showError);
  }

  function getRecoveryAction(): Pick<Action, 'label' | 'onPress'> | null {
    if (errorCode === 'grantRevoked') {
      return { label: 'Grant again', onPress: () => navigation.navigate('SdGrant', { paneId, volumeId }) };
    }
    if (errorCode === 'volumeUnavailable') {
      return {
        label: 'Choose a location',
        onPress: () => services.overlays.openOverlay({ kind: 'locations', paneId }),
      };
    }
    if (!isRemote || errorCode === 'offline') return null;
    return {
      label: errorCode === 'secretMissing' ? 'Enter password' : 'Edit location',
      onPress: () => navigation.navigate('Connection', { paneId, connectionId: volumeId }),
    };
  }

  const recoveryAction = getRecoveryAction();
  const canRetry = errorCode !== 'grantRevoked' && errorCode !== 'secretMissing';
  return (
    <Placeholder
      icon={ERROR_ICONS[errorCode] ?? 'alert-circle-outline'}
      title={title}
      message={errorCode === 'offline' ? 'This folder opens again when you’re back online.' : advice}
      bottomInset={bottomInset}
    >
      {canRetry && <PillButton variant="tonal" icon="refresh" label="Retry" onPress={retryListing} />}
      {recoveryAction && <PillButton variant={canRetry ? 'text' : 'tonal'} {...recoveryAction} />}
    </Placeholder>
  );
}
