import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceField } from '@/components/tags/device-field';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { OptionRow } from '@/components/ui/option-row';
import { Screen } from '@/components/ui/screen';
import { IconTile } from '@/components/ui/status-pill';
import { useBrowsedNodes, useImportTags } from '@/hooks/sources/use-sources';
import type { Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/toast';

type BrowsedNode = Schemas['BrowsedNode'];
type TagDefinition = Schemas['TagDefinitionRequest'];

export function BrowseSourceScreen({ route }: StaticScreenProps<{ sourceId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [path, setPath] = useState<BrowsedNode[]>([]);
  const [selectedTags, setSelectedTags] = useState<TagDefinition[]>([]);
  const [deviceId, setDeviceId] = useState<string | null>(null);
  const query = useBrowsedNodes(route.params.sourceId, path.at(-1)?.node_id);
  const importTags = useImportTags(route.params.sourceId);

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

  const renderNode = (node: BrowsedNode) => {
    const { node_id, name, unit, data_type } = node;
    if (!data_type) {
      return (
        <CardHeader
          leading={<IconTile icon={node.has_children ? 'node' : 'badSignal'} />}
          title={name}
          subtitle={node.has_children ? null : t('sources.unsupported')}
          trailing={node.has_children && <Icon name="forward" size={18} color="muted" />}
          onPress={node.has_children ? () => setPath([...path, node]) : undefined}
        />
      );
    }
    const otherTags = selectedTags.filter((tag) => tag.node_id !== node_id);
    const isSelected = otherTags.length < selectedTags.length;
    return (
      <OptionRow
        isMultiple
        label={name}
        description={[t(`tags.dataTypes.${data_type}`), unit].filter(Boolean).join(' · ')}
        isSelected={isSelected}
        onPress={() =>
          setSelectedTags(isSelected ? otherTags : [...otherTags, { node_id, name, unit, data_type }])
        }
      />
    );
  };

  return (
    <Screen
      title={t('sources.importTags')}
      subtitle={path.map((node) => node.name).join(' / ')}
      toolbar={
        <>
          <DeviceField label={t('sources.addToDevice')} value={deviceId} onChange={setDeviceId} />
          {path.length > 0 && (
            <Button
              isCompact
              variant="secondary"
              icon="up"
              label={t('sources.upOneLevel')}
              onPress={() => setPath(path.slice(0, -1))}
            />
          )}
        </>
      }
      footer={
        <Button
          className="flex-1"
          label={
            selectedTags.length
              ? t('sources.importCount', { count: selectedTags.length })
              : t('sources.selectTags')
          }
          isDisabled={selectedTags.length === 0}
          isLoading={importTags.isPending}
          onPress={importSelection}
        />
      }
    >
      <ItemList
        query={{
          data: query.data?.map((node) => ({ ...node, id: node.node_id })),
          error: query.error,
          refetch: query.refetch,
        }}
        renderItem={(node) => <Card className="!py-2">{renderNode(node)}</Card>}
        emptyState={
          <EmptyState icon="node" title={t('sources.emptyNodeTitle')} body={t('sources.emptyNodeBody')} />
        }
      />
    </Screen>
  );
}
