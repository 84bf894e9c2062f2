import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceListCard } from '@/components/invoices/invoice-list-card';
import { EmptyState, NoMatches } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useInvoices } from '@/hooks/invoices/use-invoices';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

export function InvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());

  return (
    <Screen
      title={t('invoices.title')}
      toolbar={<SearchField label={t('invoices.search')} value={searchText} onChange={setSearchText} />}
    >
      <ItemList
        query={useInvoices({ q })}
        renderItem={(invoice) => <InvoiceListCard invoice={invoice} />}
        emptyState={
          q ? (
            <NoMatches />
          ) : (
            <EmptyState icon="invoice" title={t('invoices.emptyTitle')} body={t('invoices.emptyBody')} />
          )
        }
      />
    </Screen>
  );
}
