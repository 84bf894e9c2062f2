import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaContent } from '@/components/media/media-content';
import { MediaViewer } from '@/components/media/media-viewer';
import { Button } from '@/components/ui/button';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useShareMedia } from '@/hooks/media/use-share';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';

import { InvoiceCustomer } from './invoice-customer';
import { InvoiceLines } from './invoice-lines';
import { InvoiceSummary } from './invoice-summary';

export function IssuedInvoice({ invoice }: { invoice: Schemas['Invoice'] }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const shareMedia = useShareMedia();
  const [isPdfOpen, setIsPdfOpen] = useState(false);
  const origin = { name: invoice.created_by.display_name, time: formatTimestamp(invoice.created_at) };

  return (
    <Screen
      title={t('invoices.invoice')}
      footer={
        <>
          <Button
            className="flex-1"
            variant="secondary"
            icon="pdf"
            label={t('invoices.viewPdf')}
            onPress={() => setIsPdfOpen(true)}
          />
          <Button
            className="flex-1"
            icon="share"
            label={t('invoices.share')}
            isLoading={shareMedia.isPending}
            onPress={() => shareMedia.mutate(invoice.pdf)}
          />
        </>
      }
    >
      <ScrollContent>
        <InvoiceSummary invoice={invoice} isIssued />
        <View className="h-72 overflow-hidden rounded-card bg-fill">
          <MediaContent media={invoice.pdf} />
          {/* Covers the document, whose own scrolling would stop that of the screen. */}
          <Touchable
            aria-label={t('media.openFullScreen', { name: invoice.pdf.name })}
            className="absolute inset-0"
            onPress={() => setIsPdfOpen(true)}
          />
        </View>
        <InvoiceCustomer invoice={invoice} />
        <Section title={t('invoices.items')}>
          <InvoiceLines invoice={invoice} />
        </Section>
        <Text variant="caption" color="muted" isCentered>
          {`${t('invoices.issuedBy', origin)} ${t('invoices.finalNote')}`}
        </Text>
      </ScrollContent>
      <MediaViewer
        items={[invoice.pdf]}
        openId={isPdfOpen ? invoice.pdf.id : null}
        onClose={() => setIsPdfOpen(false)}
      />
    </Screen>
  );
}
