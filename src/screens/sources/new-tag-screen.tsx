import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/sources/address-fields';
import { DeviceField } from '@/components/tags/device-field';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { SelectField } from '@/components/ui/select-field';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useImportTags } from '@/hooks/sources/use-browsing';
import { useSource } from '@/hooks/sources/use-sources';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { createAddressSchema, DATA_TYPES, getAddressValues } from '@/lib/sources/tag-address';
import { showToast } from '@/lib/toast';

export function NewTagScreen({ route }: StaticScreenProps<{ sourceId: string; nodeId?: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('addresses.newTitle')}
      query={useSource(route.params.sourceId)}
      skeleton={<FormSkeleton />}
    >
      {(source) => source && <NewTagForm source={source} nodeId={route.params.nodeId ?? ''} />}
    </QueryScreen>
  );
}

function NewTagForm({ source, nodeId }: { source: Schemas['DataSource']; nodeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const importTags = useImportTags(source.id, { isErrorInline: true });
  const form = useValidatedForm({
    schema: createAddressSchema(source.kind),
    defaultValues: getAddressValues(source.kind, nodeId, null),
    onSubmit: async (definition) => {
      await importTags.mutateAsync({ tags: [definition], is_update_allowed: false });
      showToast({ title: t('sources.imported', { count: 1 }) });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('addresses.newTitle')}
      subtitle={source.name}
      form={form}
      submitLabel={t('addresses.add')}
    >
      <TextField label={t('common.name')} {...form.getFieldProps('name')} />
      <AddressFields source={source} form={form} />
      {source.kind !== 'modbus' && (
        <SelectField
          label={t('addresses.dataType')}
          options={DATA_TYPES.map((value) => ({ value, label: t(`tags.dataTypes.${value}`) }))}
          {...form.getFieldProps('data_type')}
        />
      )}
      <TextField label={t('tags.unit')} autoCapitalize="none" {...form.getFieldProps('unit')} />
      <DeviceField label={t('tags.device')} {...form.getFieldProps('device_id')} />
    </FormScreen>
  );
}
