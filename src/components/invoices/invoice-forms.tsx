import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { SubmitButton } from '@/components/ui/form-screen';
import { TextField } from '@/components/ui/text-field';
import type { InvoiceDraft } from '@/hooks/invoices/use-invoices';
import { useDateFormat } from '@/hooks/use-date-format';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { requiredText } from '@/lib/form-schemas';
import { createDecimalSchema, taxRateText, trimDecimal } from '@/lib/money';

export type DraftLine = Schemas['InvoiceLineRequest'];

type DraftFormProps = { invoice: Schemas['InvoicePreview']; onSave: (changes: InvoiceDraft) => void };

const MAX_PRICE = 999_999_999;

const customerSchema = z.object({ bill_to: z.string().trim(), note: z.string().trim() });
const ratesSchema = z.object({
  rate_per_hour: createDecimalSchema({ min: 0, max: MAX_PRICE, decimalPlaces: 3 }),
  tax_rate: taxRateText,
});
const lineSchema = z.object({
  description: requiredText,
  quantity: createDecimalSchema({ min: 0.001, max: 999_999, decimalPlaces: 3 }),
  unit: z.string().trim(),
  price: createDecimalSchema({ min: -MAX_PRICE, max: MAX_PRICE, decimalPlaces: 4 }),
});

export function CustomerForm({ invoice, onSave }: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: customerSchema,
    defaultValues: { bill_to: invoice.bill_to, note: invoice.note },
    onSubmit: async (values) => onSave(values),
  });

  return (
    <>
      <TextField
        kind="multiline"
        label={t('invoices.billTo')}
        placeholder={t('invoices.billToPlaceholder')}
        maxLength={500}
        {...form.getFieldProps('bill_to')}
      />
      <TextField
        kind="multiline"
        label={t('invoices.note')}
        placeholder={t('invoices.notePlaceholder')}
        maxLength={1000}
        {...form.getFieldProps('note')}
      />
      <SubmitButton form={form} label={t('common.done')} />
    </>
  );
}

export function RatesForm({ invoice, onSave }: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const form = useValidatedForm({
    schema: ratesSchema,
    defaultValues: {
      rate_per_hour: trimDecimal(invoice.rate_per_hour),
      tax_rate: trimDecimal(invoice.tax_rate),
    },
    onSubmit: async (values) => onSave(values),
  });
  const period = {
    start: formatTimestamp(invoice.started_at ?? invoice.completed_at),
    end: formatTimestamp(invoice.completed_at),
  };

  return (
    <>
      <TextField
        kind="decimal"
        label={t('invoices.rate')}
        suffix={invoice.currency}
        hint={t('invoices.labourPeriod', period)}
        {...form.getFieldProps('rate_per_hour')}
      />
      <TextField
        kind="decimal"
        label={t('invoices.taxRate')}
        suffix="%"
        {...form.getFieldProps('tax_rate')}
      />
      <SubmitButton form={form} label={t('common.done')} />
    </>
  );
}

type LineFormProps = {
  /** Undefined for a new line. */
  line: DraftLine | undefined;
  currency: string;
  onSave: (line: DraftLine) => void;
  onRemove: () => void;
};

export function LineForm({ line, currency, onSave, onRemove }: LineFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: lineSchema,
    defaultValues: { description: '', quantity: '1', unit: '', price: '', ...line },
    onSubmit: async (values) => onSave(values),
  });

  return (
    <>
      <TextField
        label={t('invoices.description')}
        placeholder={t('invoices.descriptionPlaceholder')}
        maxLength={300}
        {...form.getFieldProps('description')}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField kind="decimal" label={t('invoices.quantity')} {...form.getFieldProps('quantity')} />
        </View>
        <View className="flex-1">
          <TextField
            label={t('invoices.unit')}
            placeholder={t('invoices.unitPlaceholder')}
            autoCapitalize="none"
            maxLength={30}
            {...form.getFieldProps('unit')}
          />
        </View>
      </View>
      <TextField
        kind="decimal"
        label={t('invoices.price')}
        suffix={currency}
        hint={t('invoices.priceHint')}
        {...form.getFieldProps('price')}
      />
      <SubmitButton form={form} label={t('common.done')} />
      {line && (
        <Button variant="destructive" icon="delete" label={t('invoices.removeItem')} onPress={onRemove} />
      )}
    </>
  );
}
