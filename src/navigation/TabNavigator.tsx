import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { FilesScreen } from '@/screens/FilesScreen';
import { JobsScreen } from '@/screens/JobsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const tabBarPosition = useIsWideLayout() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Files" component={FilesScreen} />
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
