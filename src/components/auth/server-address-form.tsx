import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '@/components/ui/form-screen';
import { TextField } from '@/components/ui/text-field';
import { useSaveServerAddress } from '@/hooks/session/use-auth-mutations';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { requiredText } from '@/lib/form-schemas';
import { getServerUrl, usePreferencesStore } from '@/stores/preferences-store';

const addressSchema = z.object({ address: requiredText });

export function ServerAddressForm({ onSaved }: { onSaved?: () => void }): ReactNode {
  const { t } = useTranslation();
  const saveAddress = useSaveServerAddress();
  const form = useValidatedForm({
    schema: addressSchema,
    defaultValues: { address: usePreferencesStore(getServerUrl) ?? '' },
    onSubmit: async ({ address }) => {
      await saveAddress.mutateAsync(address);
      onSaved?.();
    },
  });

  return (
    <>
      <TextField
        kind="url"
        icon="server"
        label={t('auth.serverAddress')}
        hint={t('auth.serverHint')}
        placeholder="plant.company.example"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('address')}
      />
      <SubmitButton form={form} label={t('auth.connect')} />
    </>
  );
}
