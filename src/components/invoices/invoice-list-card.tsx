import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { formatMoney } from '@/lib/money';

export function InvoiceListCard({ invoice }: { invoice: Schemas['InvoiceSummary'] }): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const customerName = invoice.bill_to.split('\n')[0];

  return (
    <Touchable onPress={() => navigation.navigate('Invoice', { workOrderId: invoice.work_order_id })}>
      <Card>
        <CardHeader
          title={invoice.number}
          subtitle={customerName}
          leading={<IconTile icon="invoice" />}
          trailing={
            <Text variant="heading" isNumeric>
              {formatMoney(invoice.total, invoice.currency)}
            </Text>
          }
        />
        <View className="flex-row gap-3">
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {`${invoice.work_order_reference} · ${invoice.work_order_title}`}
          </Text>
          <Text variant="caption" color="muted">
            {formatDate(parseISO(invoice.issue_date), 'd MMM yyyy')}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}
