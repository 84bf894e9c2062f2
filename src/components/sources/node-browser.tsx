import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeviceField } from '@/components/tags/device-field';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useBrowsedNodes, useImportTags } from '@/hooks/sources/use-browsing';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import type { Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/toast';

import { AddByAddressButton } from './add-by-address-button';
import { NodeCard } from './node-card';

type BrowsedNode = Schemas['BrowsedNode'];
type TagDefinition = Schemas['TagDefinitionRequest'];

const MAX_NAME_LENGTH = 200;
// Each new filter makes the server listen for several seconds.
const FILTER_DELAY_MS = 800;

function listImportableTags(nodes: BrowsedNode[]): TagDefinition[] {
  return nodes.flatMap(({ node_id, name, unit, data_type, tag_id }) =>
    data_type && !tag_id ? [{ node_id, name: name.slice(0, MAX_NAME_LENGTH), unit, data_type }] : [],
  );
}

/** Selects tags from an OPC UA server's tree, or from the messages heard on an MQTT broker. */
export function NodeBrowser({ source }: { source: Schemas['DataSource'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMqtt = source.kind === 'mqtt';
  const [path, setPath] = useState<BrowsedNode[]>([]);
  const [filterText, setFilterText] = useState('');
  const [selectedTags, setSelectedTags] = useState<TagDefinition[]>([]);
  const [deviceId, setDeviceId] = useState<string | null>(null);
  const topicFilter = useDebouncedValue(filterText.trim(), FILTER_DELAY_MS);
  const query = useBrowsedNodes(
    source.id,
    isMqtt ? { node_id: topicFilter || undefined, page_size: 500 } : { node_id: path.at(-1)?.node_id },
  );
  const importTags = useImportTags(source.id);
  const selectedIds = new Set(selectedTags.map((tag) => tag.node_id));
  const listedTags = listImportableTags(query.data ?? []);
  const areAllSelected = listedTags.every((tag) => selectedIds.has(tag.node_id));
  useDiscardConfirmation(selectedTags.length > 0 && (importTags.isIdle || importTags.isError));

  const toggleTags = (tags: TagDefinition[]) => {
    const toggledIds = new Set(tags.map((tag) => tag.node_id));
    const otherTags = selectedTags.filter((tag) => !toggledIds.has(tag.node_id));
    setSelectedTags(tags.every((tag) => selectedIds.has(tag.node_id)) ? otherTags : [...otherTags, ...tags]);
  };
  const importSelection = () =>
    importTags.mutate(
      { tags: selectedTags.map((tag) => ({ ...tag, device_id: deviceId ?? undefined })) },
      {
        onSuccess: ({ tags }) => {
          showToast({ title: t('sources.imported', { count: tags.length }) });
          navigation.goBack();
        },
      },
    );

  const listenButton = (
    <Chip
      icon="refresh"
      label={t(query.isFetching ? 'sources.listening' : 'sources.listenAgain')}
      onPress={() => query.refetch({ cancelRefetch: false })}
    />
  );
  const parentName = path.at(-2)?.name ?? t('sources.root');

  return (
    <Screen
      title={t('sources.importTags')}
      subtitle={path.at(-1)?.name ?? source.name}
      actions={<AddByAddressButton sourceId={source.id} />}
      toolbar={
        <>
          {isMqtt && (
            <SearchField label={t('sources.topicFilter')} value={filterText} onChange={setFilterText} />
          )}
          {(path.length > 0 || listedTags.length > 0) && (
            <View className="flex-row flex-wrap justify-between gap-2">
              {path.length > 0 && (
                <Chip icon="up" label={parentName} onPress={() => setPath(path.slice(0, -1))} />
              )}
              {isMqtt && listenButton}
              {listedTags.length > 1 && (
                <Chip
                  label={t('sources.selectAll')}
                  isSelected={areAllSelected}
                  onPress={() => toggleTags(listedTags)}
                />
              )}
            </View>
          )}
        </>
      }
      footer={
        <View className="flex-1 gap-3">
          {selectedTags.length > 0 && (
            <DeviceField label={t('sources.addToDevice')} value={deviceId} onChange={setDeviceId} />
          )}
          <Button
            label={
              selectedTags.length
                ? t('sources.importCount', { count: selectedTags.length })
                : t('sources.selectTags')
            }
            isDisabled={selectedTags.length === 0}
            isLoading={importTags.isPending}
            onPress={importSelection}
          />
        </View>
      }
    >
      <ItemList
        key={path.length}
        query={{ ...query, data: query.data?.map((node) => ({ ...node, id: node.node_id })) }}
        renderItem={(node) => (
          <NodeCard
            node={node}
            hasNodeId={isMqtt}
            isSelected={selectedIds.has(node.node_id)}
            onToggle={() => toggleTags(listImportableTags([node]))}
            onOpen={() => setPath([...path, node])}
          />
        )}
        skeleton={
          <>
            {isMqtt && <Notice icon="sensor" text={t('sources.listening')} />}
            <CardsSkeleton />
          </>
        }
        emptyState={
          isMqtt ? (
            <EmptyState
              icon="sensor"
              title={t('sources.noMessagesTitle')}
              body={t('sources.noMessagesBody')}
              action={listenButton}
            />
          ) : (
            <EmptyState icon="node" title={t('sources.emptyNodeTitle')} body={t('sources.emptyNodeBody')} />
          )
        }
      />
    </Screen>
  );
}
