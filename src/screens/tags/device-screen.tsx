import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventHistoryList } from '@/components/alarms/alarm-lists';
import { DeviceHmiHeader } from '@/components/hmi/anchored-content';
import { LocationActions } from '@/components/map/location-actions';
import { ShareButton } from '@/components/messages/share-button';
import { DeviceTimeline } from '@/components/tags/device-timeline';
import { DeviceWorkList } from '@/components/tags/device-work-list';
import { TagCard } from '@/components/tags/tag-card';
import { WorkOrderTile } from '@/components/tags/work-order-tile';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useAlarmEvents } from '@/hooks/alarms/use-alarm-events';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useDevice } from '@/hooks/tags/use-devices';
import { useTags } from '@/hooks/tags/use-tags';
import { useWorkOrders } from '@/hooks/work/use-work-orders';
import type { Schemas } from '@/lib/api/types';

const LIST_NAMES = ['tags', 'timeline', 'alarms', 'work'] as const;

export function DeviceScreen({ route }: StaticScreenProps<{ deviceId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('tags.device')} query={useDevice(route.params.deviceId)}>
      {(device) => device && <DeviceDetail device={device} />}
    </QueryScreen>
  );
}

function DeviceDetail({ device }: { device: Schemas['Device'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('tags');
  const { data: openEvents } = useAlarmEvents({ device_id: device.id, state: 'open' });
  const { data: openWorkOrders } = useWorkOrders({ device_id: device.id, state: 'open' });

  const counts = { tags: 0, timeline: 0, alarms: openEvents?.length, work: openWorkOrders?.length };
  const listOptions = LIST_NAMES.map((value) => ({
    value,
    label: `${t(`tags.deviceLists.${value}`)} ${counts[value] || ''}`.trim(),
  }));

  return (
    <Screen
      title={device.name}
      subtitle={device.description}
      actions={
        <>
          <ShareButton card={{ kind: 'device', id: device.id, title: device.name }} />
          {canEdit && (
            <IconButton
              icon="edit"
              label={t('tags.editDevice')}
              onPress={() => navigation.navigate('DeviceEditor', { deviceId: device.id })}
            />
          )}
        </>
      }
      toolbar={<SegmentedControl options={listOptions} value={listName} onChange={setListName} />}
    >
      {listName === 'tags' && <DeviceTagList device={device} />}
      {listName === 'timeline' && <DeviceTimeline deviceId={device.id} />}
      {listName === 'alarms' && <EventHistoryList filter={{ device_id: device.id }} isFiltered={false} />}
      {listName === 'work' && <DeviceWorkList deviceId={device.id} />}
    </Screen>
  );
}

function DeviceTagList({ device }: { device: Schemas['Device'] }) {
  const { t } = useTranslation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  return (
    <ItemList
      query={useTags({ device_id: device.id })}
      header={
        <View className="gap-3">
          <LocationActions device={device}>
            {canEdit && <WorkOrderTile deviceId={device.id} />}
          </LocationActions>
          <DeviceHmiHeader device={device} />
        </View>
      }
      renderItem={(tag) => <TagCard tag={tag} hasDeviceName={false} hasSparkline />}
      emptyState={
        <EmptyState icon="sensor" title={t('tags.emptyTagsTitle')} body={t('tags.emptyDeviceTagsBody')} />
      }
    />
  );
}
