import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { usePaneNames } from '@/hooks/usePaneNames';
import { useServices } from '@/hooks/useServices';
import { getLocationKey } from '@/lib/files/locations';
import type { OverlayProps } from '@/stores/overlayStore';

import { ConnectionRow } from './ConnectionRow';
import { FavoriteRow } from './FavoriteRow';
import { LocalVolumeTile } from './LocalVolumeTile';
import { TrashLinkRow } from './TrashLinkRow';

export function LocationList({ paneId }: OverlayProps['locations']): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const paneName = usePaneNames()[paneId];
  const localVolumes = useStore(services.localVolumes, (state) => state.localVolumes);
  const connections = useStore(services.connections, (state) => state.connections);
  const favorites = useStore(services.favorites, (state) => state.favorites);

  // Android sends no event when a card is inserted.
  useEffect(() => {
    services.localVolumes.refreshVolumes().catch(services.messages.showError);
  }, [services]);

  function addConnection(): void {
    services.overlays.closeOverlay();
    navigation.navigate('Connection', { paneId });
  }

  return (
    <ScrollView
      role="dialog"
      aria-label="Locations"
      style={{ marginTop: insets.top, marginLeft: insets.left }}
    >
      <View style={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="pageTitle" style={styles.title}>
            Locations
          </AppText>
          <AppText variant="secondary">Opens in the {paneName.toLowerCase()}</AppText>
        </View>

        <SectionTitle title="This device" />
        <View style={styles.tiles}>
          {localVolumes.map((volume) => (
            <LocalVolumeTile key={volume.id} paneId={paneId} volume={volume} />
          ))}
        </View>

        <SectionTitle title="Network and cloud" />
        {connections.map((connection) => (
          <ConnectionRow key={connection.id} paneId={paneId} connection={connection} />
        ))}
        <PillButton
          variant="outlined"
          icon="plus"
          label="Add location"
          onPress={addConnection}
          style={styles.addButton}
        />

        {favorites.length > 0 && <SectionTitle title="Favorites" />}
        {favorites.map((favorite) => (
          <FavoriteRow key={getLocationKey(favorite)} paneId={paneId} favorite={favorite} />
        ))}

        <SectionTitle title="Trash" />
        {localVolumes
          .filter((volume) => volume.grantStatus === 'granted')
          .map((volume) => (
            <TrashLinkRow key={volume.id} volume={volume} />
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 16 },
  header: { paddingHorizontal: 4 },
  title: { fontSize: 26, lineHeight: 32 },
  tiles: { gap: 8 },
  addButton: { marginTop: 6 },
});
