import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADII, TAB_RAIL_WIDTH } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useServices } from '@/hooks/useServices';
import { isJobActive } from '@/lib/jobs/jobStates';

const TABS: { name: string; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Files', icon: 'folder-outline', selectedIcon: 'folder' },
  { name: 'Jobs', icon: 'swap-vertical-circle-outline', selectedIcon: 'swap-vertical-circle' },
  { name: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

/** A Material 3 navigation bar, or a navigation rail in the wide layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { jobQueue } = useServices();
  const colors = useColors();
  const isWide = useIsWideLayout();
  const activeJobCount = useSyncExternalStore(
    jobQueue.subscribe,
    () => jobQueue.getJobs().filter(isJobActive).length,
  );
  const barStyle = isWide
    ? { paddingTop: insets.top, paddingLeft: insets.left }
    : [styles.bottomBar, { paddingBottom: insets.bottom }];

  return (
    <View role="tablist" collapsable={false} style={barStyle}>
      {TABS.map(({ name, icon, selectedIcon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const hasBadge = name === 'Jobs' && activeJobCount > 0;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            accessibilityHint={hasBadge ? `${activeJobCount} in progress` : undefined}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [
              styles.tab,
              isWide ? styles.railTab : styles.bottomTab,
              pressed && styles.pressed,
            ]}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.background },
              ]}
            >
              <Icon
                name={isSelected ? selectedIcon : icon}
                color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
              />
              {hasBadge && <CountBadge count={activeJobCount} style={styles.badge} />}
            </View>
            <AppText
              variant="caption"
              color={isSelected ? 'onSurface' : undefined}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { flexDirection: 'row' },
  tab: { alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: 6 },
  bottomTab: { flex: 1 },
  railTab: { width: TAB_RAIL_WIDTH },
  pressed: { opacity: 0.7 },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  badge: { top: -2, right: 10 },
});
