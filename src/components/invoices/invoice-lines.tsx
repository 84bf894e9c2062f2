import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Menu } from '@/components/ui/menu';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/lib/api/types';
import { formatMoney, trimDecimal } from '@/lib/money';

import { InvoiceRow } from './invoice-row';

type InvoiceLinesProps = {
  invoice: Schemas['InvoicePreview'];
  onEditRates?: () => void;
  onEditLine?: (index: number) => void;
};

export function InvoiceLines({ invoice, onEditRates, onEditLine }: InvoiceLinesProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = invoice;
  const labourLine = {
    description: t('invoices.labour'),
    quantity: invoice.labour_hours,
    unit: t('invoices.hourUnit'),
    price: invoice.rate_per_hour,
    amount: invoice.labour_amount,
  };

  return (
    <Menu>
      <LineRow line={labourLine} currency={currency} onPress={onEditRates} />
      {invoice.lines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          currency={currency}
          onPress={onEditLine && (() => onEditLine(index))}
        />
      ))}
      <InvoiceRow onPress={onEditRates}>
        <View className="flex-1 gap-1.5">
          <SumRow label={t('invoices.subtotal')} amount={formatMoney(invoice.subtotal, currency)} />
          <SumRow
            label={t('invoices.tax', { rate: trimDecimal(invoice.tax_rate) })}
            amount={formatMoney(invoice.tax_amount, currency)}
          />
          <SumRow isTotal label={t('invoices.total')} amount={formatMoney(invoice.total, currency)} />
        </View>
      </InvoiceRow>
    </Menu>
  );
}

type LineRowProps = { line: Schemas['InvoiceLine']; currency: string; onPress?: () => void };

function LineRow({ line, currency, onPress }: LineRowProps) {
  const quantity = `${trimDecimal(line.quantity)} ${line.unit}`.trim();
  return (
    <InvoiceRow onPress={onPress}>
      <View className="flex-1">
        <Text variant="strong">{line.description}</Text>
        <Text variant="caption" color="muted">{`${quantity} × ${formatMoney(line.price, currency)}`}</Text>
      </View>
      <Text variant="strong" isNumeric>
        {formatMoney(line.amount, currency)}
      </Text>
    </InvoiceRow>
  );
}

function SumRow({ label, amount, isTotal = false }: { label: string; amount: string; isTotal?: boolean }) {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <View className="flex-row gap-3">
      <Text variant={variant} color={isTotal ? 'foreground' : 'muted'} className="flex-1">
        {label}
      </Text>
      <Text variant={variant} isNumeric>
        {amount}
      </Text>
    </View>
  );
}
