import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { AlarmsScreen } from '@/screens/alarms/alarms-screen';
import { HmiScreen } from '@/screens/hmi/hmi-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { MapScreen } from '@/screens/map/map-screen';
import { MessagesScreen } from '@/screens/messages/messages-screen';
import { WorkScreen } from '@/screens/work/work-screen';

import { TabBar } from './tab-bar';
import { TwoPaneLayout } from './two-pane-layout';

function useIsEmployee(): boolean {
  return useHasRole(EMPLOYEE_ROLES);
}

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Work: {
      screen: WorkScreen,
      linking: 'work',
      layout: ({ children }) => <TwoPaneLayout icon="work">{children}</TwoPaneLayout>,
    },
    Alarms: {
      screen: AlarmsScreen,
      linking: 'alarms',
      if: useIsEmployee,
      layout: ({ children }) => <TwoPaneLayout icon="alarm">{children}</TwoPaneLayout>,
    },
    Map: { screen: MapScreen, linking: 'map' },
    Hmi: { screen: HmiScreen, linking: 'hmi', if: useIsEmployee },
    Messages: { screen: MessagesScreen, linking: 'messages' },
  },
});
