import { NotificationsScreen } from '@/screens/notifications/notifications-screen';
import { ChangePasswordScreen } from '@/screens/settings/change-password-screen';
import { DeleteAccountScreen } from '@/screens/settings/delete-account-screen';
import { ProfileScreen } from '@/screens/settings/profile-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Profile: { screen: ProfileScreen, linking: 'profile' },
  ChangePassword: { screen: ChangePasswordScreen, linking: 'change-password' },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'delete-account' },
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
};
