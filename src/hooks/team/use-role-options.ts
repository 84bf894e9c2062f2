import { useTranslation } from 'react-i18next';

import { ADMIN_ROLES, MANAGEMENT_ROLES, ROLES, type Role } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';

/** The roles that the current user may give. */
export function useRoleOptions(): { value: Role; label: string; description: string }[] {
  const { t } = useTranslation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  return ROLES.filter((role) => isAdmin || !MANAGEMENT_ROLES.includes(role)).map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`team.roleDescriptions.${role}`),
  }));
}
