import { InvoiceScreen } from '@/screens/invoices/invoice-screen';
import { InvoicesScreen } from '@/screens/invoices/invoices-screen';
import { OrganizationScreen } from '@/screens/organization/organization-screen';
import { EmailLogScreen } from '@/screens/records/email-log-screen';
import { RecordsScreen } from '@/screens/records/records-screen';

export const recordRoutes = {
  Invoices: { screen: InvoicesScreen, linking: 'invoices' },
  Invoice: { screen: InvoiceScreen, linking: 'invoice/:workOrderId' },
  Records: { screen: RecordsScreen, linking: 'records/:workOrderId' },
  EmailLog: { screen: EmailLogScreen, linking: 'email-log' },
  Organization: { screen: OrganizationScreen, linking: 'organization' },
};
