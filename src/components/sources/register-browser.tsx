import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { NoMatches } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useBrowsedNodes } from '@/hooks/sources/use-browsing';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { Schemas } from '@/lib/api/types';
import { formatSampleValue, translateReason } from '@/lib/sources/formatting';
import { getLocation, MODBUS_TABLES, parseReference, type ModbusTable } from '@/lib/sources/modbus-address';

import { AddByAddressButton } from './add-by-address-button';

const PAGE_SIZE = 50;
const TYPING_DELAY_MS = 500;

/** Reads a range of a Modbus table. A register has no type of its own, so each one opens the tag form. */
export function RegisterBrowser({ source }: { source: Schemas['DataSource'] }): ReactNode {
  const { t } = useTranslation();
  const [table, setTable] = useState<ModbusTable>('holding');
  const [startText, setStartText] = useState('');
  const address = useDebouncedValue(startText.trim(), TYPING_DELAY_MS) || '0';
  const reference = parseReference(address);
  const start =
    reference?.table === table ? reference : getLocation({ convention: 'literal', table, address });
  const query = useBrowsedNodes(
    source.id,
    start && { node_id: table, cursor: String(start.address), page_size: PAGE_SIZE },
  );

  return (
    <Screen
      title={t('sources.importTags')}
      subtitle={source.name}
      actions={<AddByAddressButton sourceId={source.id} />}
      toolbar={
        <>
          <SegmentedControl
            options={MODBUS_TABLES.map((value) => ({ value, label: t(`addresses.shortTables.${value}`) }))}
            value={table}
            onChange={setTable}
          />
          <SearchField label={t('addresses.startAddress')} value={startText} onChange={setStartText} />
        </>
      }
    >
      <ItemList
        key={`${table}:${start?.address}`}
        query={{ ...query, data: start ? query.data?.map((node) => ({ ...node, id: node.node_id })) : [] }}
        renderItem={(node) => <RegisterCard sourceId={source.id} node={node} />}
        emptyState={<NoMatches />}
      />
    </Screen>
  );
}

function RegisterCard({ sourceId, node }: { sourceId: string; node: Schemas['BrowsedNode'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = t('addresses.addressCaption', { address: node.node_id.split(':')[1] });

  if (node.unsupported_reason) {
    const reason =
      translateReason('sources.unsupported', node.unsupported_reason) ?? t('sources.tagErrors.read_refused');
    return (
      <Card className="!py-2">
        <CardHeader title={node.name} subtitle={`${caption} · ${reason}`} />
      </Card>
    );
  }
  return (
    <Card className="!py-2">
      <CardHeader
        title={node.name}
        subtitle={node.tag_id ? `${caption} · ${t('sources.alreadyImported')}` : caption}
        trailing={
          <>
            <Text variant="heading" isNumeric>
              {formatSampleValue(node)}
            </Text>
            <Icon name="forward" size={18} color="muted" />
          </>
        }
        onPress={() => navigation.navigate('NewTag', { sourceId, nodeId: node.node_id })}
      />
    </Card>
  );
}
