import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { useInvites, useRevokeInvite } from '@/hooks/team/use-invites';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { copyInvitation, formatInviteCode } from '@/lib/invitations';
import { confirmAction } from '@/stores/confirmation-store';

export function InviteList(): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemList
      query={useInvites()}
      emptyState={
        <EmptyState icon="invite" title={t('team.noInvitesTitle')} body={t('team.noInvitesBody')} />
      }
      renderItem={(invite) => <InviteCard invite={invite} />}
    />
  );
}

function InviteCard({ invite }: { invite: Schemas['Invite'] }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { mutate: revokeInvite, isPending } = useRevokeInvite();

  const confirmRevocation = async () => {
    const isConfirmed = await confirmAction({
      title: t('team.revokeTitle'),
      body: t('team.revokeBody'),
      confirmLabel: t('team.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeInvite(invite.id);
  };

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={invite.email ? 'mail' : 'key'} />}
        title={invite.email || formatInviteCode(invite.code) || t('team.inviteCode')}
        subtitle={t('team.inviteDetails', {
          name: invite.created_by.display_name,
          time: formatDate(invite.expires_at, 'd MMM'),
        })}
        trailing={<StatusPill label={t(`common.roles.${invite.role}`)} />}
      />
      <View className="flex-row flex-wrap gap-2">
        {invite.code ? (
          <Button
            isCompact
            variant="secondary"
            icon="copy"
            label={t('team.copy')}
            onPress={() => copyInvitation(invite.code)}
          />
        ) : null}
        <Button
          isCompact
          variant="destructive"
          label={t('team.revoke')}
          isLoading={isPending}
          onPress={confirmRevocation}
        />
      </View>
    </Card>
  );
}
