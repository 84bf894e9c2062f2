import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PeopleField } from '@/components/team/people-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useDeleteGroup, useGroup, useSaveGroup } from '@/hooks/team/use-groups';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { requiredText } from '@/lib/form-schemas';

const groupSchema = z.object({ name: requiredText, member_ids: z.array(z.string()) });

export function GroupEditorScreen({ route }: StaticScreenProps<{ groupId?: string }>): ReactNode {
  const { t } = useTranslation();
  const title = t(route.params?.groupId ? 'team.editGroup' : 'team.newGroup');
  return (
    <QueryScreen title={title} query={useGroup(route.params?.groupId)} skeleton={<FormSkeleton />}>
      {(group) => <GroupForm title={title} group={group} />}
    </QueryScreen>
  );
}

function GroupForm({ title, group }: { title: string; group: Schemas['Group'] | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newId = useNewId();
  const saveGroup = useSaveGroup(group?.id);
  const deleteGroup = useDeleteGroup();
  const form = useValidatedForm({
    schema: groupSchema,
    defaultValues: { name: group?.name ?? '', member_ids: group?.member_ids ?? [] },
    onSubmit: async (values) => {
      await saveGroup.mutateAsync({ id: newId, ...values });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('common.save')}
      isDeleting={deleteGroup.isPending}
      actions={
        group && (
          <DeleteButton
            id={group.id}
            name={group.name}
            consequence={t('team.deleteGroupBody')}
            mutation={deleteGroup}
          />
        )
      }
    >
      <TextField
        label={t('common.name')}
        placeholder={t('team.groupPlaceholder')}
        {...form.getFieldProps('name')}
      />
      <PeopleField
        label={t('team.members')}
        hint={t('team.membersHint')}
        {...form.getFieldProps('member_ids')}
      />
    </FormScreen>
  );
}
