import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { TimeZoneField } from '@/components/organization/time-zone-field';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useOrganization, useUpdateOrganization } from '@/hooks/organization/use-organization';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { addressListText } from '@/lib/email-addresses';
import { requiredText } from '@/lib/form-schemas';
import { taxRateText, trimDecimal } from '@/lib/money';
import { isolateLeftToRight } from '@/lib/numbers';
import { showToast } from '@/lib/toast';

const organizationSchema = z.object({
  name: requiredText,
  address: z.string(),
  time_zone: z.string(),
  csv_emails: addressListText,
  invoice_prefix: z.string(),
  currency: requiredText.regex(/^[a-z]{3}$/i, 'currency_invalid'),
  tax_rate: taxRateText,
});

export function OrganizationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('organization.title')} query={useOrganization()} skeleton={<FormSkeleton />}>
      {(organization) => <OrganizationForm organization={organization} />}
    </QueryScreen>
  );
}

function OrganizationForm({ organization }: { organization: Schemas['OrganizationSettings'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateOrganization = useUpdateOrganization();
  const form = useValidatedForm({
    schema: organizationSchema,
    defaultValues: {
      name: organization.name,
      address: organization.address,
      time_zone: organization.time_zone,
      csv_emails: organization.csv_emails.join('\n'),
      invoice_prefix: organization.invoice_prefix,
      currency: organization.currency,
      tax_rate: trimDecimal(organization.tax_rate),
    },
    onSubmit: async (values) => {
      await updateOrganization.mutateAsync(values);
      showToast({ title: t('organization.saved') });
      navigation.goBack();
    },
  });
  const nextNumber = isolateLeftToRight(form.values.invoice_prefix.trim() + organization.next_invoice_number);

  return (
    <FormScreen title={t('organization.title')} form={form} submitLabel={t('common.save')}>
      <TextField label={t('common.name')} maxLength={100} {...form.getFieldProps('name')} />
      <TimeZoneField {...form.getFieldProps('time_zone')} />
      <Section title={t('records.title')}>
        <TextField
          kind="multiline"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('organization.csvEmails')}
          hint={t('organization.csvEmailsHint')}
          placeholder="records@company.com"
          {...form.getFieldProps('csv_emails')}
        />
      </Section>
      <Section title={t('invoices.title')}>
        <TextField
          kind="code"
          label={t('organization.invoicePrefix')}
          hint={t('organization.nextNumber', { number: nextNumber })}
          maxLength={20}
          {...form.getFieldProps('invoice_prefix')}
        />
        <View className="flex-row gap-3">
          <View className="flex-1">
            <TextField
              kind="code"
              label={t('organization.currency')}
              maxLength={3}
              {...form.getFieldProps('currency')}
            />
          </View>
          <View className="flex-1">
            <TextField
              kind="decimal"
              label={t('invoices.taxRate')}
              suffix="%"
              {...form.getFieldProps('tax_rate')}
            />
          </View>
        </View>
        <TextField
          kind="multiline"
          label={t('organization.address')}
          hint={t('organization.addressHint')}
          maxLength={500}
          {...form.getFieldProps('address')}
        />
      </Section>
    </FormScreen>
  );
}
