import { SettingsScreen } from '@/screens/settings/settings-screen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
};
