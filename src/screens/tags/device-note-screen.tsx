import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/ui/form-screen';
import { TextField } from '@/components/ui/text-field';
import { useCreateDeviceNote } from '@/hooks/tags/use-device-timeline';
import { useDevice } from '@/hooks/tags/use-devices';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { requiredText } from '@/lib/form-schemas';

const noteSchema = z.object({ text: requiredText });

export function DeviceNoteScreen({ route }: StaticScreenProps<{ deviceId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceId } = route.params;
  const { data: device } = useDevice(deviceId);
  const newId = useNewId();
  const createNote = useCreateDeviceNote();
  const form = useValidatedForm({
    schema: noteSchema,
    defaultValues: { text: '' },
    onSubmit: async ({ text }) => {
      await createNote.mutateAsync({ id: newId, device_id: deviceId, text });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('timeline.addNote')}
      subtitle={device?.name}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        autoFocus
        kind="multiline"
        label={t('timeline.note')}
        hint={t('timeline.noteHint')}
        {...form.getFieldProps('text')}
      />
    </FormScreen>
  );
}
