import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu, MenuItem } from '@/components/ui/menu';
import { Section } from '@/components/ui/section';
import { ADMIN_ROLES, MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';

export function AdministrationMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManagement = useHasRole(MANAGEMENT_ROLES);
  const isAdmin = useHasRole(ADMIN_ROLES);

  if (!isManagement) return null;
  return (
    <Section title={t('settings.administration')}>
      <Menu>
        <MenuItem icon="group" label={t('team.title')} onPress={() => navigation.navigate('Team')} />
        <MenuItem
          icon="invoice"
          label={t('invoices.title')}
          onPress={() => navigation.navigate('Invoices')}
        />
        <MenuItem icon="mail" label={t('records.logTitle')} onPress={() => navigation.navigate('EmailLog')} />
        {isAdmin && (
          <MenuItem icon="map" label={t('sites.title')} onPress={() => navigation.navigate('Sites')} />
        )}
        {isAdmin && (
          <MenuItem
            icon="organization"
            label={t('organization.title')}
            onPress={() => navigation.navigate('Organization')}
          />
        )}
        {isAdmin && (
          <MenuItem icon="history" label={t('audit.title')} onPress={() => navigation.navigate('AuditLog')} />
        )}
        {isAdmin && (
          <MenuItem
            icon="storage"
            label={t('tags.storage.title')}
            onPress={() => navigation.navigate('HistoryStorage')}
          />
        )}
      </Menu>
    </Section>
  );
}
