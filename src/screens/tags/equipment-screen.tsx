import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagCard } from '@/components/tags/tag-card';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState, NoMatches } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { IconTile } from '@/components/ui/status-pill';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useDevices } from '@/hooks/tags/use-devices';
import { useTags } from '@/hooks/tags/use-tags';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const LIST_NAMES = ['devices', 'tags'] as const;

export function EquipmentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('devices');
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());

  return (
    <Screen
      title={t('tags.equipmentTitle')}
      actions={
        canEdit && (
          <>
            <IconButton
              icon="upload"
              label={t(`csv.titles.${listName}`)}
              onPress={() => navigation.navigate('CsvTransfer', { resource: listName })}
            />
            <IconButton
              icon="add"
              label={t('tags.newDevice')}
              onPress={() => navigation.navigate('DeviceEditor', {})}
            />
          </>
        )
      }
      toolbar={
        <>
          <SegmentedControl
            options={LIST_NAMES.map((value) => ({ value, label: t(`tags.${value}`) }))}
            value={listName}
            onChange={setListName}
          />
          <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
        </>
      }
    >
      {listName === 'devices' ? (
        <DeviceList searchText={debouncedText} />
      ) : (
        <TagList searchText={debouncedText} />
      )}
    </Screen>
  );
}

function DeviceList({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ItemList
      query={useDevices({ q: searchText })}
      renderItem={(device) => (
        <Card>
          <CardHeader
            leading={<IconTile icon="device" />}
            title={device.name}
            subtitle={device.description}
            trailing={<Icon name="forward" size={18} color="muted" />}
            onPress={() => navigation.navigate('Device', { deviceId: device.id })}
          />
        </Card>
      )}
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState icon="device" title={t('tags.emptyDevicesTitle')} body={t('tags.emptyDevicesBody')} />
        )
      }
    />
  );
}

function TagList({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  return (
    <ItemList
      query={useTags({ q: searchText })}
      renderItem={(tag) => <TagCard tag={tag} />}
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState icon="sensor" title={t('tags.emptyTagsTitle')} body={t('tags.emptyTagsBody')} />
        )
      }
    />
  );
}
