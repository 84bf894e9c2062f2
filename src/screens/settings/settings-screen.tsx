import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionSharingSwitch } from '@/components/map/position-sharing-switch';
import { NotificationPermissionNotice } from '@/components/notifications/permission-notice';
import { AdministrationMenu } from '@/components/settings/administration-menu';
import { AppearanceFields } from '@/components/settings/appearance-fields';
import { PlantMenu } from '@/components/settings/plant-menu';
import { UserAvatar } from '@/components/team/user-avatar';
import { Card, CardHeader } from '@/components/ui/card';
import { Menu, MenuItem } from '@/components/ui/menu';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatusPill } from '@/components/ui/status-pill';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useSignOut } from '@/hooks/session/use-sign-out';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Card>
          <CardHeader
            leading={<UserAvatar user={user} size={52} />}
            title={user.display_name}
            subtitle={t('profile.edit')}
            onPress={() => navigation.navigate('Profile')}
            trailing={<StatusPill label={t(`common.roles.${user.role}`)} />}
          />
        </Card>
        <PlantMenu />
        <AdministrationMenu />
        <Section title={t('settings.thisPhone')}>
          <NotificationPermissionNotice />
          <AppearanceFields />
          <Menu>
            <PositionSharingSwitch />
          </Menu>
          <Menu>
            <MenuItem isDestructive icon="signOut" label={t('settings.signOut.confirm')} onPress={signOut} />
          </Menu>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
