import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useDeleteSource, useSaveSource, useSource } from '@/hooks/sources/use-sources';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { decimalText, requiredText } from '@/lib/form-schemas';

const sourceSchema = z.object({
  name: requiredText,
  endpoint: requiredText,
  sampling_interval_ms: decimalText,
});

export function SourceEditorScreen({ route }: StaticScreenProps<{ sourceId?: string }>): ReactNode {
  const { t } = useTranslation();
  const title = t(route.params?.sourceId ? 'sources.editSource' : 'sources.newSource');
  return (
    <QueryScreen title={title} query={useSource(route.params?.sourceId)} skeleton={<FormSkeleton />}>
      {(source) => <SourceForm title={title} source={source} />}
    </QueryScreen>
  );
}

function SourceForm({ title, source }: { title: string; source: Schemas['DataSource'] | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newId = useNewId();
  const saveSource = useSaveSource(source?.id);
  const deleteSource = useDeleteSource();
  const form = useValidatedForm({
    schema: sourceSchema,
    defaultValues: {
      name: source?.name ?? '',
      endpoint: source?.endpoint ?? '',
      sampling_interval_ms: String(source?.sampling_interval_ms ?? 250),
    },
    onSubmit: async (values) => {
      await saveSource.mutateAsync({ id: newId, kind: 'opcua', security_mode: 'none', ...values });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('common.save')}
      isDeleting={deleteSource.isPending}
      actions={
        source && (
          <DeleteButton
            id={source.id}
            name={source.name}
            consequence={t('sources.deleteBody')}
            mutation={deleteSource}
          />
        )
      }
    >
      <TextField
        label={t('common.name')}
        placeholder={t('sources.namePlaceholder')}
        {...form.getFieldProps('name')}
      />
      <TextField
        kind="url"
        label={t('sources.endpoint')}
        placeholder="opc.tcp://192.168.0.10:4840"
        {...form.getFieldProps('endpoint')}
      />
      <TextField
        kind="integer"
        label={t('sources.samplingInterval')}
        hint={t('sources.samplingHint')}
        suffix="ms"
        {...form.getFieldProps('sampling_interval_ms')}
      />
    </FormScreen>
  );
}
