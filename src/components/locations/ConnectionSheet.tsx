import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Group } from '@/components/ui/Group';
import { PillButton } from '@/components/ui/PillButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { useServices } from '@/hooks/useServices';
import { CONNECTION_TEXT } from '@/lib/text/connectionText';
import { formatShortDate } from '@/lib/text/dates';
import { requestConnectionRemoval } from '@/stores/commands/connectionCommands';
import type { OverlayProps } from '@/stores/overlayStore';

export function ConnectionSheet({ connection, paneId }: OverlayProps['connection']): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const text = CONNECTION_TEXT[connection.kind];

  function editConnection(): void {
    services.overlays.closeOverlay();
    navigation.navigate('Connection', { paneId, connectionId: connection.id });
  }

  return (
    <BottomSheet
      label={connection.name}
      dismissLabel="Close"
      footer={
        <>
          <PillButton
            variant="destructiveText"
            icon="link-off"
            label="Remove"
            onPress={() => requestConnectionRemoval(services, connection)}
          />
          <PillButton variant="tonal" icon="pencil-outline" label="Edit" onPress={editConnection} />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Group>
          <ValueRow label={text.endpoint} value={connection.endpoint} />
          {connection.container !== '' && <ValueRow label={text.container} value={connection.container} />}
          {connection.lastOkAt !== null && (
            <ValueRow label="Last connected" value={formatShortDate(connection.lastOkAt)} />
          )}
        </Group>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16 },
});
