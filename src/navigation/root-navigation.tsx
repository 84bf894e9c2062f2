import { createStaticNavigation, DefaultTheme, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';

import { useColors } from '@/hooks/use-colors';
import { useDirection } from '@/hooks/use-direction';
import { useSessionStore } from '@/stores/session-store';

import { NavigationLayout } from './navigation-layout';
import { alarmRoutes } from './routes/alarms';
import { arRoutes } from './routes/ar';
import { authRoutes } from './routes/auth';
import { hmiRoutes } from './routes/hmi';
import { mapRoutes } from './routes/map';
import { messageRoutes } from './routes/messages';
import { recordRoutes } from './routes/records';
import { reportRoutes } from './routes/reports';
import { settingsRoutes } from './routes/settings';
import { siteRoutes } from './routes/sites';
import { sourceRoutes } from './routes/sources';
import { tagRoutes } from './routes/tags';
import { teamRoutes } from './routes/team';
import { triggerRoutes } from './routes/triggers';
import { workRoutes } from './routes/work';
import { Tabs } from './tabs';

function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <NavigationLayout>{children}</NavigationLayout>,
  screenOptions: { headerShown: false },
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        ...alarmRoutes,
        ...arRoutes,
        ...recordRoutes,
        ...hmiRoutes,
        ...mapRoutes,
        ...messageRoutes,
        ...reportRoutes,
        ...settingsRoutes,
        ...siteRoutes,
        ...sourceRoutes,
        ...tagRoutes,
        ...teamRoutes,
        ...triggerRoutes,
        ...workRoutes,
      },
    },
    SignedOut: { if: useIsSignedOut, screens: authRoutes },
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface.
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation(): ReactNode {
  const colors = useColors();
  const direction = useDirection();
  const initialRouteName = useIsSignedIn() ? 'Tabs' : 'SignIn';

  return (
    <Navigation
      direction={direction}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
      linking={{ enabled: true, prefixes: [Linking.createURL('/')], config: { initialRouteName } }}
      documentTitle={{ enabled: false }}
    />
  );
}
