import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useGenerateInvoice, useInvoicePreview, type InvoiceDraft } from '@/hooks/invoices/use-invoices';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useNewId } from '@/hooks/use-new-id';

import { InvoiceCustomer } from './invoice-customer';
import { CustomerForm, LineForm, RatesForm, type DraftLine } from './invoice-forms';
import { InvoiceLines } from './invoice-lines';
import { InvoiceSummary } from './invoice-summary';

const MAX_LINE_COUNT = 100;

/** A number is the index of a line; one past the last line adds a new one. */
type OpenForm = 'customer' | 'rates' | number | null;

export function InvoiceEditor({ workOrderId }: { workOrderId: string }): ReactNode {
  const { t } = useTranslation();
  const invoiceId = useNewId();
  const [draft, setDraft] = useState<InvoiceDraft>({});
  const [openForm, setOpenForm] = useState<OpenForm>(null);
  const preview = useInvoicePreview(workOrderId, draft);
  const generateInvoice = useGenerateInvoice(workOrderId);
  useDiscardConfirmation(Object.keys(draft).length > 0);

  const lines = draft.lines ?? [];
  const lineIndex = typeof openForm === 'number' ? openForm : lines.length;
  const closeForm = () => setOpenForm(null);
  // The figures on screen belong to the previous draft until the server has answered.
  const isBusy = preview.isPlaceholderData || generateInvoice.isPending;
  const showForm = (form: OpenForm) => {
    if (!isBusy) setOpenForm(form);
  };
  const updateDraft = (changes: InvoiceDraft) => {
    setDraft({ ...draft, ...changes });
    closeForm();
  };
  const replaceLine = (...replacements: DraftLine[]) =>
    updateDraft({ lines: [...lines.slice(0, lineIndex), ...replacements, ...lines.slice(lineIndex + 1)] });

  return (
    <QueryScreen title={t('invoices.invoice')} query={preview} skeleton={<DetailSkeleton />}>
      {(invoice) => (
        <Screen
          title={t('invoices.invoice')}
          footer={
            <Button
              className="flex-1"
              icon="invoice"
              label={t('invoices.generate')}
              isLoading={isBusy}
              onPress={() => generateInvoice.mutate({ id: invoiceId, ...draft })}
            />
          }
        >
          <ScrollContent>
            <InvoiceSummary invoice={invoice} isIssued={false} />
            {invoice.has_time_anomaly && (
              <Notice tone="warning" icon="clock" text={t('invoices.timeAnomaly')} />
            )}
            {Number(invoice.rate_per_hour) === 0 && <Notice tone="warning" text={t('invoices.noRate')} />}
            <InvoiceCustomer invoice={invoice} onEdit={() => showForm('customer')} />
            <Section
              title={t('invoices.items')}
              action={
                lines.length < MAX_LINE_COUNT && (
                  <Button
                    isCompact
                    variant="plain"
                    icon="add"
                    label={t('invoices.addItem')}
                    onPress={() => showForm(lines.length)}
                  />
                )
              }
            >
              <InvoiceLines invoice={invoice} onEditRates={() => showForm('rates')} onEditLine={showForm} />
            </Section>
            <Text variant="caption" color="muted" isCentered>
              {t('invoices.finalNote')}
            </Text>
          </ScrollContent>
          <Sheet isOpen={openForm === 'customer'} onClose={closeForm} title={t('invoices.customerTitle')}>
            <CustomerForm invoice={invoice} onSave={updateDraft} />
          </Sheet>
          <Sheet isOpen={openForm === 'rates'} onClose={closeForm} title={t('invoices.rateAndTax')}>
            <RatesForm invoice={invoice} onSave={updateDraft} />
          </Sheet>
          <Sheet
            isOpen={typeof openForm === 'number'}
            onClose={closeForm}
            title={t(lines[lineIndex] ? 'invoices.editItem' : 'invoices.addItem')}
          >
            <LineForm
              line={lines[lineIndex]}
              currency={invoice.currency}
              onSave={replaceLine}
              onRemove={() => replaceLine()}
            />
          </Sheet>
        </Screen>
      )}
    </QueryScreen>
  );
}
