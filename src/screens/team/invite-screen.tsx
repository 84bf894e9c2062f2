import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { OptionList } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { ROLES, type Role } from '@/constants/roles';
import { useCreateInvite } from '@/hooks/team/use-invites';
import { useRoleOptions } from '@/hooks/team/use-role-options';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { emailText } from '@/lib/form-schemas';
import { copyInvitation, formatInviteCode } from '@/lib/invitations';

const inviteSchema = z.object({
  email: z
    .string()
    .trim()
    .refine((email) => email === '' || emailText.safeParse(email).success, 'email_invalid'),
  role: z.enum(ROLES),
});

export function InviteScreen(): ReactNode {
  const [invite, setInvite] = useState<Schemas['Invite'] | null>(null);
  if (invite) return <CreatedInvite invite={invite} onRestart={() => setInvite(null)} />;
  return <InviteForm onCreated={setInvite} />;
}

function InviteForm({ onCreated }: { onCreated: (invite: Schemas['Invite']) => void }) {
  const { t } = useTranslation();
  const id = useNewId();
  const roleOptions = useRoleOptions();
  const createInvite = useCreateInvite();
  const form = useValidatedForm({
    schema: inviteSchema,
    defaultValues: { email: '', role: 'tech' as Role },
    onSubmit: async (values) => onCreated(await createInvite.mutateAsync({ id, ...values })),
  });
  const role = form.getFieldProps('role');

  return (
    <FormScreen
      title={t('team.invite')}
      form={form}
      submitLabel={t(form.values.email.trim() ? 'team.sendInvite' : 'team.createCode')}
    >
      <TextField
        kind="email"
        autoComplete="off"
        label={t('team.inviteEmail')}
        hint={t('team.inviteEmailHint')}
        {...form.getFieldProps('email')}
      />
      <Field label={t('team.role')} error={role.error}>
        <Card className="!py-2">
          <OptionList options={roleOptions} selectedValues={[role.value]} onSelect={role.onChange} />
        </Card>
      </Field>
    </FormScreen>
  );
}

function CreatedInvite({ invite, onRestart }: { invite: Schemas['Invite']; onRestart: () => void }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();

  return (
    <Screen
      title={t('team.invite')}
      footer={
        <Button
          className="flex-1"
          icon="copy"
          label={t('team.copyInvitation')}
          onPress={() => copyInvitation(invite.code)}
        />
      }
    >
      <ScrollContent>
        {invite.email ? (
          <Notice tone="success" icon="mail" text={t('team.inviteSent', { email: invite.email })} />
        ) : null}
        <Card className="!py-8">
          <Text variant="label" color="muted" isCentered>
            {t(`common.roles.${invite.role}`)}
          </Text>
          <Text variant="title" isCentered isNumeric selectable>
            {formatInviteCode(invite.code)}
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
