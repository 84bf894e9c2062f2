import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu, MenuItem } from '@/components/ui/menu';
import { Section } from '@/components/ui/section';
import { EMPLOYEE_ROLES, MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';

export function PlantMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmployee = useHasRole(EMPLOYEE_ROLES);
  const isManagement = useHasRole(MANAGEMENT_ROLES);

  if (!isEmployee) return null;
  return (
    <Section title={t('settings.plant')}>
      <Menu>
        <MenuItem
          icon="device"
          label={t('tags.equipmentTitle')}
          onPress={() => navigation.navigate('Equipment')}
        />
        <MenuItem
          icon="alarm"
          label={t('alarms.rulesTitle')}
          onPress={() => navigation.navigate('AlarmRules')}
        />
        {isManagement && (
          <MenuItem icon="source" label={t('sources.title')} onPress={() => navigation.navigate('Sources')} />
        )}
      </Menu>
    </Section>
  );
}
