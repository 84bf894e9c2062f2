import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/components/sources/address-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { useSource } from '@/hooks/sources/use-sources';
import { useTag, useUpdateTag } from '@/hooks/tags/use-tags';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { createAddressSchema, getAddressValues } from '@/lib/sources/tag-address';

type Tag = Schemas['Tag'];

export function TagAddressScreen({ route }: StaticScreenProps<{ tagId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('addresses.editTitle')}
      query={useTag(route.params.tagId)}
      skeleton={<FormSkeleton />}
    >
      {(tag) => tag && <TagSourceLoader tag={tag} />}
    </QueryScreen>
  );
}

function TagSourceLoader({ tag }: { tag: Tag }) {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('addresses.editTitle')}
      query={useSource(tag.source_id)}
      skeleton={<FormSkeleton />}
    >
      {(source) => source && <TagAddressForm tag={tag} source={source} />}
    </QueryScreen>
  );
}

function TagAddressForm({ tag, source }: { tag: Tag; source: Schemas['DataSource'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateTag = useUpdateTag(tag.id);
  const form = useValidatedForm({
    schema: createAddressSchema(source.kind),
    defaultValues: getAddressValues(source.kind, tag.node_id, tag),
    onSubmit: async ({ node_id, stale_after_seconds }) => {
      await updateTag.mutateAsync({ node_id, stale_after_seconds });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('addresses.editTitle')}
      subtitle={tag.name}
      form={form}
      submitLabel={t('common.save')}
    >
      <AddressFields source={source} form={form} />
      <Notice text={t('addresses.historyKept')} />
    </FormScreen>
  );
}
