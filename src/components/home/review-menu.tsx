import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu, MenuItem } from '@/components/ui/menu';
import { MANAGEMENT_ROLES, RESPONDER_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';

export function ReviewMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isResponder = useHasRole(RESPONDER_ROLES);
  const isManagement = useHasRole(MANAGEMENT_ROLES);

  if (!isResponder) return null;
  return (
    <Menu>
      <MenuItem icon="history" label={t('handover.title')} onPress={() => navigation.navigate('Handover')} />
      {isManagement && (
        <MenuItem icon="chart" label={t('reports.title')} onPress={() => navigation.navigate('Reports')} />
      )}
    </Menu>
  );
}
