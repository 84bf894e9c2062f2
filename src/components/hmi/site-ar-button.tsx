import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';

/** Opens the on-site AR view. Hidden from contractors, who see no plant data. */
export function SiteArButton({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useHasRole(EMPLOYEE_ROLES)) return null;

  return (
    <IconButton
      icon="arView"
      label={t('hmi.siteAr')}
      onPress={() => navigation.navigate('SiteAr', { siteId })}
    />
  );
}
