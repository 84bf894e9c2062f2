import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceFields } from '@/components/sources/source-fields';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useDeleteSource, useSaveSource, useSource } from '@/hooks/sources/use-sources';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import {
  buildSourceRequest,
  getDefaultPort,
  getSourceValues,
  PROTOCOL_NAMES,
  SOURCE_KINDS,
  sourceSchema,
} from '@/lib/sources/source-form';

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
    defaultValues: getSourceValues(source),
    onSubmit: async (values) => {
      const { id } = await saveSource.mutateAsync({ id: newId, ...buildSourceRequest(values) });
      if (source) navigation.goBack();
      else navigation.dispatch(StackActions.replace('Source', { sourceId: id }));
    },
  });

  return (
    <FormScreen
      title={title}
      subtitle={source ? PROTOCOL_NAMES[source.kind] : undefined}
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
            onDeleted={() => navigation.dispatch(StackActions.popTo('Sources'))}
          />
        )
      }
    >
      {!source && (
        <SegmentedControl
          options={SOURCE_KINDS.map((value) => ({ value, label: PROTOCOL_NAMES[value] }))}
          {...form.getFieldProps('kind')}
        />
      )}
      <TextField
        label={t('common.name')}
        placeholder={t('sources.namePlaceholder')}
        {...form.getFieldProps('name')}
      />
      <TextField
        kind="url"
        label={t('sources.endpoint')}
        hint={t('sources.endpointHint', { port: getDefaultPort(form.values) })}
        placeholder="192.168.0.10"
        {...form.getFieldProps('endpoint')}
      />
      <SourceFields form={form} hasStoredPassword={source?.has_password ?? false} />
    </FormScreen>
  );
}
