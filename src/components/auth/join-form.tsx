import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '@/components/ui/form-screen';
import { TextField } from '@/components/ui/text-field';
import { useJoin } from '@/hooks/session/use-auth-mutations';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { requiredText } from '@/lib/form-schemas';

import { ACCOUNT_SHAPE, AccountFields, EMPTY_ACCOUNT } from './account-fields';

const joinSchema = z.object({ code: requiredText, ...ACCOUNT_SHAPE });

export function JoinForm(): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: joinSchema,
    defaultValues: { code: '', ...EMPTY_ACCOUNT },
    onSubmit: useJoin().mutateAsync,
  });

  return (
    <>
      <TextField kind="code" icon="key" label={t('auth.inviteCode')} {...form.getFieldProps('code')} />
      <AccountFields getFieldProps={form.getFieldProps} />
      <SubmitButton form={form} label={t('auth.join')} />
    </>
  );
}
