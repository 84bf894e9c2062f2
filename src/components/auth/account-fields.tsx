import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import type { FieldProps } from '@/hooks/use-validated-form';
import { emailText, newPasswordText, requiredText } from '@/lib/form-schemas';

export const ACCOUNT_SHAPE = { display_name: requiredText, email: emailText, password: newPasswordText };
export const EMPTY_ACCOUNT = { display_name: '', email: '', password: '' };

type AccountFieldsProps = { getFieldProps: (name: keyof typeof ACCOUNT_SHAPE) => FieldProps<string> };

export function AccountFields({ getFieldProps }: AccountFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        icon="person"
        label={t('auth.yourName')}
        autoComplete="name"
        autoCapitalize="words"
        {...getFieldProps('display_name')}
      />
      <TextField kind="email" icon="mail" label={t('auth.email')} {...getFieldProps('email')} />
      <NewPasswordField label={t('auth.password')} {...getFieldProps('password')} />
    </>
  );
}

export function NewPasswordField(props: FieldProps<string> & { label: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      kind="password"
      icon="lock"
      autoComplete="new-password"
      hint={t('auth.passwordHint')}
      {...props}
    />
  );
}
