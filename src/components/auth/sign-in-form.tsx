import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '@/components/ui/form-screen';
import { TextField } from '@/components/ui/text-field';
import { useSignIn } from '@/hooks/session/use-auth-mutations';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { emailText } from '@/lib/form-schemas';

const signInSchema = z.object({ email: emailText, password: z.string().min(1, 'required') });

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: useSignIn().mutateAsync,
  });

  return (
    <>
      <TextField kind="email" icon="mail" label={t('auth.email')} {...form.getFieldProps('email')} />
      <TextField
        kind="password"
        icon="lock"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('password')}
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
    </>
  );
}
