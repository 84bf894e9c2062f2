import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/lib/api/types';
import { formatMoney } from '@/lib/money';

type InvoiceSummaryProps = { invoice: Schemas['InvoicePreview']; isIssued: boolean };

export function InvoiceSummary({ invoice, isIssued }: InvoiceSummaryProps): ReactNode {
  const { t } = useTranslation();
  const tone = isIssued ? 'success' : 'neutral';
  return (
    <Card>
      <CardHeader
        title={invoice.number}
        subtitle={`${invoice.work_order_reference} · ${invoice.work_order_title}`}
        leading={<IconTile icon="invoice" tone={tone} />}
        trailing={<StatusPill tone={tone} label={t(isIssued ? 'invoices.issued' : 'invoices.preview')} />}
      />
      <View className="items-start">
        <Text variant="display" isNumeric adjustsFontSizeToFit numberOfLines={1}>
          {formatMoney(invoice.total, invoice.currency)}
        </Text>
      </View>
    </Card>
  );
}
