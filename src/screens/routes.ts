import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaneId } from '@/stores/PaneState';

export type RootRoutes = {
  Welcome: undefined;
  Tabs: { screen: 'Files' } | undefined;
  Search: { paneId: PaneId };
  Trash: { volumeId: string };
  /** Without `connectionId`, adds a connection and opens it in the pane. */
  Connection: { paneId: PaneId; connectionId?: string };
  SdGrant: { paneId: PaneId; volumeId: string };
  Compare: undefined;
  Licenses: undefined;
};

export type ScreenProps<RouteName extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, RouteName>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation` in every component. */
    interface RootParamList extends RootRoutes {
      Welcome: undefined;
    }
  }
}
