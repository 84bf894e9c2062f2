import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useSystemNotificationTaps } from '@/hooks/notifications/use-notification-opening';
import { getNotificationLink } from '@/lib/notification-links';

import { signIn } from '../support/session';

jest.mock('@/lib/api/client', () => ({ callApi: async () => null }));

const Stack = createNativeStackNavigator();
const LINKING = { prefixes: [], config: { screens: { Conversation: 'conversations/:conversationId' } } };

function TapListener() {
  useSystemNotificationTaps();
  return null;
}

function renderApp() {
  const layout = ({ children }) => (
    <>
      {children}
      <TapListener />
    </>
  );
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
      <NavigationContainer linking={LINKING}>
        <Stack.Navigator layout={layout}>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Conversation">
            {({ route }) => <Text>{route.params.conversationId}</Text>}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

test('the notification that started the app opens its screen', async () => {
  const addOpenListener = (listener) => {
    listener({ id: 'notification-1', link: '/conversations/night-shift' });
    return () => undefined;
  };
  signIn(undefined, { notifications: { addOpenListener } });

  renderApp();

  expect(await screen.findByText('night-shift', {}, { timeout: 20_000 })).toBeTruthy();
}, 30_000);

test.each([
  ['alarm', 'tech', '/alarm-events/target'],
  ['work_order', 'contractor', '/work-orders/target'],
  ['message', 'trainee', '/conversations/target'],
  ['source', 'admin', '/sources/target'],
  ['source', 'tech', '/alarms'],
])('a notification of kind %s opens, for role %s, %s', (kind, role, expectedLink) => {
  expect(getNotificationLink({ kind, target_id: 'target' }, role)).toBe(expectedLink);
});
