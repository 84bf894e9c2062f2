import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldLabels } from '@/components/ui/field';
import { MultiSelectField } from '@/components/ui/select-field';
import { ROLES, type Role } from '@/constants/roles';
import { useGroups } from '@/hooks/team/use-groups';
import { useUsers } from '@/hooks/team/use-users';
import type { FieldProps } from '@/hooks/use-validated-form';
import { getErrorMessage } from '@/lib/api/errors';

import { UserAvatar } from './user-avatar';

type IdsFieldProps = FieldLabels & FieldProps<string[]>;

/** Offers the active users of `roles`, and whoever is selected already. */
export function PeopleField({
  roles = ROLES,
  ...props
}: IdsFieldProps & { roles?: readonly Role[] }): ReactNode {
  const { t } = useTranslation();
  const { data: users = [], error } = useUsers();
  const options = users
    .filter((user) => (user.active && roles.includes(user.role)) || props.value.includes(user.id))
    .map((user) => ({
      value: user.id,
      label: user.display_name,
      description: t(`common.roles.${user.role}`),
      leading: <UserAvatar user={user} size={40} />,
    }));

  return (
    <MultiSelectField
      {...props}
      options={options}
      error={props.error ?? (error ? getErrorMessage(error) : undefined)}
    />
  );
}

export function GroupsField(props: IdsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: groups = [], error } = useGroups();
  const options = groups.map((group) => ({
    value: group.id,
    label: group.name,
    description: t('team.memberCount', { count: group.member_ids.length }),
  }));

  return (
    <MultiSelectField
      {...props}
      options={options}
      error={props.error ?? (error ? getErrorMessage(error) : undefined)}
    />
  );
}
