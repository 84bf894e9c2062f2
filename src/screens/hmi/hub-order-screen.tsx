import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OrderList } from '@/components/hmi/order-list';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { useHubs, useReorderHubs } from '@/hooks/hmi/use-hubs';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';

const orderSchema = z.object({ hub_ids: z.array(z.string()) });

export function HubOrderScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryScreen title={t('hmi.orderHubs')} query={useHubs()}>
      {(hubs) => <HubOrderForm hubs={hubs} />}
    </QueryScreen>
  );
}

function HubOrderForm({ hubs }: { hubs: Schemas['HubSummary'][] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reorderHubs = useReorderHubs();
  const form = useValidatedForm({
    schema: orderSchema,
    defaultValues: { hub_ids: hubs.map(({ id }) => id) },
    onSubmit: async (values) => {
      await reorderHubs.mutateAsync(values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('hmi.orderHubs')} form={form} submitLabel={t('common.save')}>
      <OrderList
        items={hubs.map(({ id, name, owner_name }) => ({ id, title: name, subtitle: owner_name }))}
        {...form.getFieldProps('hub_ids')}
      />
    </FormScreen>
  );
}
