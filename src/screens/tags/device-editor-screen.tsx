import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useDeleteDevice, useDevice, useSaveDevice } from '@/hooks/tags/use-devices';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { requiredText } from '@/lib/form-schemas';

const deviceSchema = z.object({ name: requiredText, description: z.string() });

export function DeviceEditorScreen({ route }: StaticScreenProps<{ deviceId?: string }>): ReactNode {
  const { t } = useTranslation();
  const title = t(route.params?.deviceId ? 'tags.editDevice' : 'tags.newDevice');
  return (
    <QueryScreen title={title} query={useDevice(route.params?.deviceId)} skeleton={<FormSkeleton />}>
      {(device) => <DeviceForm title={title} device={device} />}
    </QueryScreen>
  );
}

function DeviceForm({ title, device }: { title: string; device: Schemas['Device'] | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newId = useNewId();
  const saveDevice = useSaveDevice(device?.id);
  const deleteDevice = useDeleteDevice();
  const form = useValidatedForm({
    schema: deviceSchema,
    defaultValues: { name: device?.name ?? '', description: device?.description ?? '' },
    onSubmit: async (values) => {
      await saveDevice.mutateAsync({ id: newId, ...values });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('common.save')}
      isDeleting={deleteDevice.isPending}
      actions={
        device && (
          <DeleteButton
            id={device.id}
            name={device.name}
            consequence={t('tags.deleteDeviceBody')}
            mutation={deleteDevice}
            onDeleted={() => navigation.dispatch(StackActions.pop(2))}
          />
        )
      }
    >
      <TextField
        label={t('common.name')}
        placeholder={t('tags.devicePlaceholder')}
        {...form.getFieldProps('name')}
      />
      <TextField kind="multiline" label={t('tags.description')} {...form.getFieldProps('description')} />
    </FormScreen>
  );
}
