import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SetupPage } from '@/components/setup/SetupPage';
import { AppText } from '@/components/ui/AppText';
import { Group } from '@/components/ui/Group';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';
import { ROOT_PATH } from '@/lib/files/paths';

import type { ScreenProps } from './routes';

const STEPS = ['Tap Choose SD card', 'Stay at the top level of the card', 'Tap Use this folder, then Allow'];

export function SdGrantScreen({ navigation, route }: ScreenProps<'SdGrant'>): ReactElement {
  const { paneId, volumeId } = route.params;
  const { localVolumes, messages, panes } = useServices();
  const colors = useColors();
  const [hasPickedWrongDirectory, setHasPickedWrongDirectory] = useState(false);

  function openSdCard(): void {
    if (panes.getPane(paneId).volumeId !== volumeId)
      panes.openDirectory(paneId, { volumeId, path: ROOT_PATH });
    navigation.goBack();
  }

  async function refuseGrant(): Promise<void> {
    await localVolumes.refuseSdGrant(volumeId);
    openSdCard();
  }

  async function requestGrant(): Promise<void> {
    const outcome = await localVolumes.requestSdGrant(volumeId);
    setHasPickedWrongDirectory(outcome === 'wrongDirectory');
    if (outcome === 'granted') openSdCard();
    if (outcome === 'cancelled') await refuseGrant();
  }

  const footer = (
    <>
      {hasPickedWrongDirectory && (
        <Notice
          tone="error"
          icon="folder-alert-outline"
          title="That wasn’t the top level of the card"
          message="Choose the SD card in the picker’s menu, and don’t open a folder."
        />
      )}
      <PillButton isLarge label="Choose SD card" onPress={() => requestGrant().catch(messages.showError)} />
      <PillButton
        variant="text"
        label="Not now, keep it read-only"
        onPress={() => refuseGrant().catch(messages.showError)}
      />
    </>
  );

  return (
    <Screen>
      <TopBar />
      <SetupPage artwork={<IconCircle icon="micro-sd" size={104} />} footer={footer}>
        <AppText role="heading" variant="pageTitle">
          {'Allow access to\nyour SD card'}
        </AppText>
        <AppText variant="body">Bifold needs your permission once to change files on this card.</AppText>
        <Group>
          {STEPS.map((step, index) => {
            const stepNumber = (
              <View style={[styles.stepNumber, { backgroundColor: colors.secondaryContainer }]}>
                <AppText variant="label" color="primary">
                  {index + 1}
                </AppText>
              </View>
            );
            return <ListRow key={step} accessible leading={stepNumber} title={step} />;
          })}
        </Group>
      </SetupPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
