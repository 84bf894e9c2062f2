import * as Clipboard from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { OptionList } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { ADMIN_ROLES, MANAGEMENT_ROLES, ROLES, type Role } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useCreateInvite } from '@/hooks/team/use-users';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/toast';
import { getServerUrl } from '@/stores/preferences-store';

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const [role, setRole] = useState<Role>('tech');
  const { mutate: createInvite, data: invite, isPending, reset } = useCreateInvite();
  const roleOptions = ROLES.filter((value) => isAdmin || !MANAGEMENT_ROLES.includes(value)).map((value) => ({
    value,
    label: t(`common.roles.${value}`),
    description: t(`team.roleDescriptions.${value}`),
  }));

  if (invite) return <CreatedInvite invite={invite} onRestart={reset} />;
  return (
    <Screen
      title={t('team.invite')}
      footer={
        <Button
          className="flex-1"
          label={t('team.createCode')}
          isLoading={isPending}
          onPress={() => createInvite({ role })}
        />
      }
    >
      <ScrollContent>
        <Card>
          <OptionList options={roleOptions} selectedValues={[role]} onSelect={setRole} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

function CreatedInvite({ invite, onRestart }: { invite: Schemas['Invite']; onRestart: () => void }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const code = invite.code.replace(/(.{4})(?=.)/g, '$1-');

  const copyInvitation = async () => {
    await Clipboard.setStringAsync(t('team.invitationText', { serverUrl: getServerUrl(), code }));
    showToast({ title: t('team.copied') });
  };

  return (
    <Screen
      title={t('team.invite')}
      footer={
        <Button className="flex-1" icon="copy" label={t('team.copyInvitation')} onPress={copyInvitation} />
      }
    >
      <ScrollContent>
        <Card className="!py-8">
          <Text variant="label" color="muted" isCentered>
            {t(`common.roles.${invite.role}`)}
          </Text>
          <Text variant="title" isCentered isNumeric selectable>
            {code}
          </Text>
          <Text color="muted" isCentered>
            {t('team.codeValidity', { time: formatTimestamp(invite.expires_at) })}
          </Text>
        </Card>
        <Button variant="secondary" label={t('team.inviteAnother')} onPress={onRestart} />
      </ScrollContent>
    </Screen>
  );
}
