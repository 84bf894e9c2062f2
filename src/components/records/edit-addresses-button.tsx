import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ADMIN_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';

export function EditAddressesButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useHasRole(ADMIN_ROLES)) return null;
  return (
    <IconButton
      icon="settings"
      label={t('records.editAddresses')}
      onPress={() => navigation.navigate('Organization')}
    />
  );
}
