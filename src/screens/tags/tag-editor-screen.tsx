import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeviceField } from '@/components/tags/device-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useDeleteTag, useTag, useUpdateTag } from '@/hooks/tags/use-tags';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { requiredText } from '@/lib/form-schemas';

const tagSchema = z.object({ name: requiredText, unit: z.string(), device_id: z.string().nullable() });

export function TagEditorScreen({ route }: StaticScreenProps<{ tagId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('tags.editTag')} query={useTag(route.params.tagId)} skeleton={<FormSkeleton />}>
      {(tag) => tag && <TagForm tag={tag} />}
    </QueryScreen>
  );
}

function TagForm({ tag }: { tag: Schemas['Tag'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateTag = useUpdateTag(tag.id);
  const deleteTag = useDeleteTag();
  const form = useValidatedForm({
    schema: tagSchema,
    defaultValues: { name: tag.name, unit: tag.unit, device_id: tag.device_id },
    onSubmit: async (values) => {
      await updateTag.mutateAsync(values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('tags.editTag')}
      subtitle={tag.node_id}
      form={form}
      submitLabel={t('common.save')}
      isDeleting={deleteTag.isPending}
      actions={
        <DeleteButton
          id={tag.id}
          name={tag.name}
          consequence={t('tags.deleteTagBody')}
          mutation={deleteTag}
          onDeleted={() => navigation.dispatch(StackActions.pop(2))}
        />
      }
    >
      <TextField label={t('common.name')} {...form.getFieldProps('name')} />
      <TextField label={t('tags.unit')} autoCapitalize="none" {...form.getFieldProps('unit')} />
      <DeviceField label={t('tags.device')} {...form.getFieldProps('device_id')} />
    </FormScreen>
  );
}
