import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useDeleteSite, useSaveSite, useSite } from '@/hooks/sites/use-sites';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { requiredText } from '@/lib/form-schemas';

const siteSchema = z.object({ name: requiredText });

export function SiteEditorScreen({ route }: StaticScreenProps<{ siteId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sites.editSite')} query={useSite(route.params.siteId)} skeleton={<FormSkeleton />}>
      {(site) => <SiteForm site={site} />}
    </QueryScreen>
  );
}

function SiteForm({ site }: { site: Schemas['Site'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveSite = useSaveSite(site.id);
  const deleteSite = useDeleteSite();
  const form = useValidatedForm({
    schema: siteSchema,
    defaultValues: { name: site.name },
    onSubmit: async (values) => {
      await saveSite.mutateAsync(values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('sites.editSite')}
      form={form}
      submitLabel={t('common.save')}
      isDeleting={deleteSite.isPending}
      actions={
        <DeleteButton
          id={site.id}
          name={site.name}
          consequence={t('sites.deleteBody')}
          mutation={deleteSite}
          onDeleted={() => navigation.dispatch(StackActions.pop(2))}
        />
      }
    >
      <TextField label={t('common.name')} {...form.getFieldProps('name')} />
    </FormScreen>
  );
}
