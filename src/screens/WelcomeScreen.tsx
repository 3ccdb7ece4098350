import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SetupPage } from '@/components/setup/SetupPage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';
import { FONT_FAMILIES } from '@/constants/typography';
import { useServices } from '@/hooks/useServices';

const FEATURES = [
  {
    icon: 'view-agenda-outline',
    title: 'Two folders at once',
    text: 'Drag files from one pane to the other to copy or move them.',
  },
  { icon: 'nas', title: 'All your storage', text: 'Your phone, SD cards, network shares and cloud buckets.' },
  {
    icon: 'shield-check-outline',
    title: 'Safe by default',
    text: 'Deleted files wait in the trash. No account, no ads, no tracking.',
  },
] as const;

export function WelcomeScreen(): ReactElement {
  const { localVolumes, messages } = useServices();
  const wasRefused = useStore(localVolumes, (state) => state.wasPermissionRefused);

  const footer = (
    <>
      {wasRefused ? (
        <Notice
          tone="error"
          icon="folder-lock-outline"
          title="Bifold can’t see your files yet"
          message="Turn on “All files access” for Bifold, then come back."
        />
      ) : (
        <AppText variant="note" style={styles.note}>
          Android will ask you to turn on “All files access”.
        </AppText>
      )}
      <PillButton
        isLarge
        label={wasRefused ? 'Try again' : 'Allow access to files'}
        onPress={() => localVolumes.requestPermission().catch(messages.showError)}
      />
    </>
  );

  return (
    <Screen>
      <SetupPage
        artwork={
          <View style={styles.logo}>
            <Logo size={86} />
          </View>
        }
        footer={footer}
      >
        <AppText role="heading" variant="pageTitle" style={styles.title}>
          <AppText variant="pageTitle" color="primary" style={styles.greeting}>
            {'Welcome to\n'}
          </AppText>
          Bifold
        </AppText>
        {FEATURES.map(({ icon, title, text }) => (
          <View key={title} accessible style={styles.feature}>
            <Icon name={icon} size={36} color="primary" />
            <View style={styles.featureText}>
              <AppText variant="heading">{title}</AppText>
              <AppText variant="body">{text}</AppText>
            </View>
          </View>
        ))}
      </SetupPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flexGrow: 1, maxHeight: 160, justifyContent: 'flex-end' },
  title: { marginBottom: 16 },
  greeting: { fontFamily: FONT_FAMILIES.regular },
  feature: { flexDirection: 'row', gap: 16, marginBottom: 6 },
  featureText: { flex: 1 },
  note: { marginBottom: 4, textAlign: 'center' },
});
