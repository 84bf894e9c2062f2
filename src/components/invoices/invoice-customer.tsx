import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Menu, MenuItem } from '@/components/ui/menu';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/lib/api/types';

import { InvoiceRow } from './invoice-row';

type InvoiceCustomerProps = { invoice: Schemas['InvoicePreview']; onEdit?: () => void };

export function InvoiceCustomer({ invoice, onEdit }: InvoiceCustomerProps): ReactNode {
  const { t } = useTranslation();
  const entries = [
    { label: t('invoices.billTo'), text: invoice.bill_to },
    { label: t('invoices.note'), text: invoice.note },
  ].filter(({ text }) => text);

  if (entries.length === 0) {
    return (
      onEdit && (
        <Menu>
          <MenuItem icon="person" label={t('invoices.addCustomer')} onPress={onEdit} />
        </Menu>
      )
    );
  }
  return (
    <Menu>
      {entries.map(({ label, text }) => (
        <InvoiceRow key={label} onPress={onEdit}>
          <View className="flex-1 gap-0.5">
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text>{text}</Text>
          </View>
        </InvoiceRow>
      ))}
    </Menu>
  );
}
