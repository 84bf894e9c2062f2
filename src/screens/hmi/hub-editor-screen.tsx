import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OrderList } from '@/components/hmi/order-list';
import { DeleteButton } from '@/components/ui/delete-button';
import { Field } from '@/components/ui/field';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useDeleteHub, useHub, useUpdateHub } from '@/hooks/hmi/use-hubs';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { requiredText } from '@/lib/form-schemas';
import { getWidgetTitle } from '@/lib/hmi/widgets';

const hubSchema = z.object({ name: requiredText, widget_ids: z.array(z.string()) });

export function HubEditorScreen({ route }: StaticScreenProps<{ hubId: string }>): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryScreen title={t('hmi.editHub')} query={useHub(route.params.hubId)} skeleton={<FormSkeleton />}>
      {(hub) => <HubForm hub={hub} />}
    </QueryScreen>
  );
}

function HubForm({ hub }: { hub: Schemas['Hub'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateHub = useUpdateHub(hub.id);
  const deleteHub = useDeleteHub();
  const form = useValidatedForm({
    schema: hubSchema,
    defaultValues: { name: hub.name, widget_ids: hub.widgets.map(({ id }) => id) },
    onSubmit: async (values) => {
      await updateHub.mutateAsync(values);
      navigation.goBack();
    },
  });
  const items = hub.widgets.map((widget) => ({
    id: widget.id,
    title: getWidgetTitle(widget),
    subtitle: `${t(`hmi.kinds.${widget.kind}`)} · ${t('hmi.tapToEdit')}`,
    onPress: () => navigation.navigate('WidgetEditor', { widgetId: widget.id }),
  }));

  return (
    <FormScreen
      title={t('hmi.editHub')}
      form={form}
      submitLabel={t('common.save')}
      isDeleting={deleteHub.isPending}
      actions={
        <DeleteButton id={hub.id} name={hub.name} consequence={t('hmi.deleteHubBody')} mutation={deleteHub} />
      }
    >
      <TextField label={t('common.name')} {...form.getFieldProps('name')} />
      {items.length > 0 && (
        <Field label={t('hmi.widgets')}>
          <OrderList items={items} {...form.getFieldProps('widget_ids')} />
        </Field>
      )}
    </FormScreen>
  );
}
