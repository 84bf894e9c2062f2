import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ACCOUNT_SHAPE, AccountFields, EMPTY_ACCOUNT } from '@/components/auth/account-fields';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { FormSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useRegister, useRegistrationStatus } from '@/hooks/session/use-auth-mutations';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { requiredText } from '@/lib/form-schemas';

const registrationSchema = z.object({ organization_name: requiredText, ...ACCOUNT_SHAPE });

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('auth.createOrganization')}
      query={useRegistrationStatus()}
      skeleton={<FormSkeleton />}
    >
      {(status) => (status.is_open ? <RegistrationForm /> : <RegistrationClosed />)}
    </QueryScreen>
  );
}

function RegistrationForm() {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: registrationSchema,
    defaultValues: { organization_name: '', ...EMPTY_ACCOUNT },
    onSubmit: useRegister().mutateAsync,
  });

  return (
    <FormScreen title={t('auth.createOrganization')} form={form} submitLabel={t('auth.create')}>
      <Text color="muted">{t('auth.registerBody')}</Text>
      <TextField
        icon="organization"
        label={t('auth.organizationName')}
        autoCapitalize="words"
        {...form.getFieldProps('organization_name')}
      />
      <AccountFields getFieldProps={form.getFieldProps} />
    </FormScreen>
  );
}

function RegistrationClosed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openInviteForm = () => navigation.navigate('SignIn', { method: 'invite' }, { pop: true });

  return (
    <Screen title={t('auth.createOrganization')}>
      <EmptyState
        icon="lock"
        title={t('auth.closedTitle')}
        body={t('auth.errors.registration_closed')}
        action={<Button icon="key" label={t('auth.enterInviteCode')} onPress={openInviteForm} />}
      />
    </Screen>
  );
}
