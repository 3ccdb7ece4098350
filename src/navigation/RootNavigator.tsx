import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { CompareScreen } from '@/screens/CompareScreen';
import { ConnectionScreen } from '@/screens/ConnectionScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import type { RootRoutes } from '@/screens/routes';
import { SdGrantScreen } from '@/screens/SdGrantScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { TrashScreen } from '@/screens/TrashScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const hasPermission = useStore(useServices().localVolumes, (state) => state.hasPermission);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasPermission ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Trash" component={TrashScreen} />
          <Stack.Screen name="Connection" component={ConnectionScreen} />
          <Stack.Screen name="SdGrant" component={SdGrantScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
