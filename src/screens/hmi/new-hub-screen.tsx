import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeviceField } from '@/components/tags/device-field';
import { FormScreen } from '@/components/ui/form-screen';
import { TextField } from '@/components/ui/text-field';
import { useCreateHub } from '@/hooks/hmi/use-hubs';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { requiredText } from '@/lib/form-schemas';

const hubSchema = z.object({ name: requiredText, device_id: z.string().nullable() });

export function NewHubScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useNewId();
  const createHub = useCreateHub();
  const form = useValidatedForm<z.input<typeof hubSchema>, z.output<typeof hubSchema>>({
    schema: hubSchema,
    defaultValues: { name: '', device_id: null },
    onSubmit: async ({ name, device_id }) => {
      await createHub.mutateAsync({ id, name, device_id: device_id ?? undefined });
      navigation.navigate('Tabs', { screen: 'Hmi', params: { hubId: id } }, { pop: true });
    },
  });

  return (
    <FormScreen title={t('hmi.newHub')} form={form} submitLabel={t('hmi.createHub')}>
      <TextField
        label={t('common.name')}
        placeholder={t('hmi.hubPlaceholder')}
        {...form.getFieldProps('name')}
      />
      <DeviceField
        label={t('hmi.startFromDevice')}
        hint={t('hmi.startFromDeviceHint')}
        {...form.getFieldProps('device_id')}
      />
    </FormScreen>
  );
}
