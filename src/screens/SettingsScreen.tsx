import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CONFLICT_POLICY_LABEL, ConflictPolicyControl } from '@/components/dialogs/ConflictPolicyControl';
import { THEME_LABELS } from '@/components/dialogs/ThemeDialog';
import { AppText } from '@/components/ui/AppText';
import { Group } from '@/components/ui/Group';
import { LinkRow } from '@/components/ui/LinkRow';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/text/quantities';

export function SettingsScreen(): ReactElement {
  const { overlays, platform, settings } = useServices();
  const navigation = useNavigation();
  const { showHidden, theme, confirmDelete, trashRetentionDays, defaultConflict } = useStore(settings);

  return (
    <Screen>
      <ScrollView>
        <PageTitle title="Settings" />
        <View style={styles.groups}>
          <Group title="Browsing">
            <SwitchRow
              title="Show hidden files"
              subtitle="Names that start with a dot"
              isOn={showHidden}
              onChange={(isOn) => settings.updateSettings({ showHidden: isOn })}
            />
            <LinkRow
              title="Theme"
              value={THEME_LABELS[theme]}
              onPress={() => overlays.openOverlay({ kind: 'theme' })}
            />
          </Group>
          <Group
            title="Deleting"
            footnote="Deleting from a share or bucket is permanent and always asks first."
          >
            <SwitchRow
              title="Confirm before delete"
              isOn={confirmDelete}
              onChange={(isOn) => settings.updateSettings({ confirmDelete: isOn })}
            />
            <LinkRow
              title="Keep items in trash"
              value={formatCount(trashRetentionDays, 'day')}
              onPress={() => overlays.openOverlay({ kind: 'retention' })}
            />
          </Group>
          <Group title="Copying and moving">
            <View style={styles.conflictPolicy}>
              <AppText variant="row">{CONFLICT_POLICY_LABEL}</AppText>
              <ConflictPolicyControl
                value={defaultConflict}
                onChange={(policy) => settings.updateSettings({ defaultConflict: policy })}
              />
            </View>
          </Group>
          <Group title="About">
            <ValueRow label="Version" value={platform.appVersion} />
            <LinkRow title="Open-source licenses" onPress={() => navigation.navigate('Licenses')} />
          </Group>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { paddingHorizontal: 16, paddingBottom: 16 },
  conflictPolicy: { gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
});
