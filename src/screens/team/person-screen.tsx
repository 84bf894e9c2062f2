import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupCard } from '@/components/team/group-list';
import { PersonHeader } from '@/components/team/person-header';
import { countGaps, StaffingGapCards } from '@/components/team/staffing-gaps';
import { Menu, MenuItem } from '@/components/ui/menu';
import { QueryState } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { StatusPill } from '@/components/ui/status-pill';
import { ADMIN_ROLES, type Role } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useGroups } from '@/hooks/team/use-groups';
import { useRoleOptions } from '@/hooks/team/use-role-options';
import { useStaffingGaps, useUpdateUser, useUser } from '@/hooks/team/use-users';
import { useDateFormat } from '@/hooks/use-date-format';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { Schemas } from '@/lib/api/types';
import { confirmAction } from '@/stores/confirmation-store';

export function PersonScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('team.person')}>
      <QueryState query={useUser(route.params.userId)} skeleton={<DetailSkeleton />}>
        {(user) => <PersonDetails user={user} />}
      </QueryState>
    </Screen>
  );
}

function PersonDetails({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const groups = useGroups().data?.filter((group) => group.member_ids.includes(user.id)) ?? [];
  const { data: gaps, refetch: refetchGaps } = useStaffingGaps(user.id);
  const gapCount = countGaps(gaps);
  useRefetchOnFocus(refetchGaps);

  return (
    <ScrollContent>
      <PersonHeader user={user}>
        <View className="flex-row flex-wrap justify-center gap-2">
          {!user.active && <StatusPill tone="warning" label={t('team.deactivated')} />}
          <StatusPill label={t(`common.roles.${user.role}`)} />
          <StatusPill label={t('team.joined', { date: formatDate(user.created_at, 'd MMM yyyy') })} />
        </View>
      </PersonHeader>
      {isAdmin && <AccountControls user={user} gapCount={gapCount} />}
      {gaps && gapCount > 0 && (
        <Section
          title={user.active ? t('team.gaps.dependsOn', { name: user.display_name }) : t('team.gaps.title')}
        >
          <StaffingGapCards gaps={gaps} tone={user.active ? 'neutral' : 'warning'} />
        </Section>
      )}
      {groups.length > 0 && (
        <Section title={t('team.groups')}>
          {groups.map((group) => (
            <GroupCard key={group.id} group={group} />
          ))}
        </Section>
      )}
    </ScrollContent>
  );
}

function AccountControls({ user, gapCount }: { user: Schemas['User']; gapCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roleOptions = useRoleOptions();
  const { mutate: updateUser } = useUpdateUser(user.id);
  const name = user.display_name;

  const confirmRoleChange = async (role: Role) => {
    if (role === user.role) return;
    const isConfirmed = await confirmAction({
      title: t('team.changeRoleTitle', { name, role: t(`common.roles.${role}`) }),
      body: t('team.changeRoleBody'),
      confirmLabel: t('team.changeRole'),
    });
    if (isConfirmed) updateUser({ role });
  };
  const confirmDeactivation = async () => {
    const warning = gapCount > 0 ? `\n\n${t('team.gaps.warning', { count: gapCount })}` : '';
    const isConfirmed = await confirmAction({
      title: t('team.deactivateTitle', { name }),
      body: t('team.deactivateBody') + warning,
      confirmLabel: t('team.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) updateUser({ active: false });
  };

  return (
    <>
      <SelectField
        label={t('team.role')}
        options={roleOptions}
        value={user.role}
        onChange={confirmRoleChange}
      />
      <Menu>
        <MenuItem
          icon="history"
          label={t('team.history')}
          onPress={() => navigation.navigate('AuditLog', { targetId: user.id })}
        />
        {user.active ? (
          <MenuItem isDestructive icon="lock" label={t('team.deactivate')} onPress={confirmDeactivation} />
        ) : (
          <MenuItem
            icon="refresh"
            label={t('team.reactivate')}
            onPress={() => updateUser({ active: true })}
          />
        )}
      </Menu>
    </>
  );
}
