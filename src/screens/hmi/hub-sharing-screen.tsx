import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { GroupsField, PeopleField } from '@/components/team/people-field';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useHub, useUpdateHub } from '@/hooks/hmi/use-hubs';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { confirmAction } from '@/stores/confirmation-store';

const sharingSchema = z.object({
  shared_user_ids: z.array(z.string()),
  shared_group_ids: z.array(z.string()),
});

export function HubSharingScreen({ route }: StaticScreenProps<{ hubId: string }>): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryScreen title={t('hmi.shareHub')} query={useHub(route.params.hubId)} skeleton={<FormSkeleton />}>
      {(hub) => <SharingForm hub={hub} />}
    </QueryScreen>
  );
}

function SharingForm({ hub }: { hub: Schemas['Hub'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateHub = useUpdateHub(hub.id);
  const { shared_user_ids, shared_group_ids } = hub;
  const form = useValidatedForm({
    schema: sharingSchema,
    defaultValues: { shared_user_ids, shared_group_ids },
    onSubmit: async (values) => {
      await updateHub.mutateAsync(values);
      navigation.goBack();
    },
  });
  const usersField = form.getFieldProps('shared_user_ids');
  const groupsField = form.getFieldProps('shared_group_ids');

  const stopSharing = async () => {
    const isConfirmed = await confirmAction({
      title: t('hmi.stopSharingTitle', { name: hub.name }),
      body: t('hmi.stopSharingBody'),
      confirmLabel: t('hmi.stopSharing'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    usersField.onChange([]);
    groupsField.onChange([]);
    form.submit();
  };

  return (
    <FormScreen title={t('hmi.shareHub')} subtitle={hub.name} form={form} submitLabel={t('common.save')}>
      <Notice icon="show" text={t('hmi.sharingNote')} />
      <PeopleField label={t('hmi.people')} roles={EMPLOYEE_ROLES} {...usersField} />
      <GroupsField label={t('hmi.groups')} {...groupsField} />
      {shared_user_ids.length + shared_group_ids.length > 0 && (
        <Button variant="destructive" label={t('hmi.stopSharing')} onPress={stopSharing} />
      )}
    </FormScreen>
  );
}
