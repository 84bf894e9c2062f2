import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useChangePassword } from '@/hooks/team/use-profile';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { newPasswordText } from '@/lib/form-schemas';
import { showToast } from '@/lib/toast';

const passwordSchema = z.object({
  current_password: z.string().min(1, 'required'),
  password: newPasswordText,
});

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changePassword = useChangePassword();
  const form = useValidatedForm({
    schema: passwordSchema,
    defaultValues: { current_password: '', password: '' },
    onSubmit: async (values) => {
      await changePassword.mutateAsync(values);
      showToast({ title: t('profile.passwordChanged') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('profile.changePassword')} form={form} submitLabel={t('common.save')}>
      <TextField
        kind="password"
        label={t('profile.currentPassword')}
        {...form.getFieldProps('current_password')}
      />
      <TextField
        kind="password"
        autoComplete="new-password"
        label={t('profile.newPassword')}
        hint={t('auth.passwordHint')}
        {...form.getFieldProps('password')}
      />
      <Notice text={t('profile.passwordNotice')} />
    </FormScreen>
  );
}
