import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceEditor } from '@/components/invoices/invoice-editor';
import { IssuedInvoice } from '@/components/invoices/issued-invoice';
import { QueryScreen } from '@/components/ui/query-state';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { useWorkOrderInvoice } from '@/hooks/invoices/use-invoices';

export function InvoiceScreen({ route }: StaticScreenProps<{ workOrderId: string }>): ReactNode {
  const { t } = useTranslation();
  const { workOrderId } = route.params;
  return (
    <QueryScreen
      title={t('invoices.invoice')}
      query={useWorkOrderInvoice(workOrderId)}
      skeleton={<DetailSkeleton />}
    >
      {(invoice) =>
        invoice ? <IssuedInvoice invoice={invoice} /> : <InvoiceEditor workOrderId={workOrderId} />
      }
    </QueryScreen>
  );
}
