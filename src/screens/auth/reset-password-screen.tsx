import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NewPasswordField } from '@/components/auth/account-fields';
import { Button } from '@/components/ui/button';
import { SubmitButton } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useRequestResetCode, useResetPassword } from '@/hooks/session/use-auth-mutations';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { emailText, newPasswordText, requiredText } from '@/lib/form-schemas';

const requestSchema = z.object({ email: emailText });
const resetSchema = z.object({ code: requiredText, password: newPasswordText });

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const requestCode = useRequestResetCode();
  const form = useValidatedForm({
    schema: requestSchema,
    defaultValues: { email: '' },
    onSubmit: async (values) => {
      await requestCode.mutateAsync(values);
      setRecipient(values.email);
    },
  });

  if (recipient) return <NewPasswordStep email={recipient} onRestart={() => setRecipient(null)} />;
  return (
    <Screen title={t('auth.resetTitle')} footer={<SubmitButton form={form} label={t('auth.sendCode')} />}>
      <ScrollContent gap={16}>
        <Text color="muted">{t('auth.resetBody')}</Text>
        <TextField kind="email" icon="mail" label={t('auth.email')} {...form.getFieldProps('email')} />
      </ScrollContent>
    </Screen>
  );
}

function NewPasswordStep({ email, onRestart }: { email: string; onRestart: () => void }) {
  const { t } = useTranslation();
  const resetPassword = useResetPassword();
  const form = useValidatedForm({
    schema: resetSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => resetPassword.mutateAsync({ email, ...values }),
  });

  return (
    <Screen title={t('auth.resetTitle')} footer={<SubmitButton form={form} label={t('auth.setPassword')} />}>
      <ScrollContent gap={16}>
        <Notice icon="mail" text={t('auth.codeSent', { email })} />
        <TextField
          kind="code"
          icon="key"
          autoComplete="one-time-code"
          label={t('auth.resetCode')}
          {...form.getFieldProps('code')}
        />
        <NewPasswordField label={t('auth.newPassword')} {...form.getFieldProps('password')} />
        <Button variant="plain" label={t('auth.sendAgain')} onPress={onRestart} />
      </ScrollContent>
    </Screen>
  );
}
