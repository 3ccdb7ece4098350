import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { useColors } from '@/hooks/useColors';

/** Shown when the stores cannot be loaded, so it uses none of them. */
export function StartupErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <View style={[styles.screen, { backgroundColor: useColors().background }]}>
      <Placeholder
        icon="alert-circle-outline"
        title="Bifold couldn’t start"
        message="The phone’s storage didn’t answer. Your files haven’t been touched."
      >
        <PillButton variant="tonal" icon="refresh" label="Retry" onPress={onRetry} />
      </Placeholder>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
