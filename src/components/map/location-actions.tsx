import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ui/action-tile';
import { Notice } from '@/components/ui/notice';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useDeviceDirectory } from '@/hooks/map/use-search';
import { useTargetActions } from '@/hooks/map/use-target-actions';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useDevice } from '@/hooks/tags/use-devices';
import { getSitePoint, type Placement } from '@/lib/map/geometry';

type LocationActionsProps = PropsWithChildren<{
  device: (Placement & { id: string; name: string }) | null | undefined;
}>;

/** Navigate and Show on map, or why they are missing. `children` are more `ActionTile`s for the row. */
export function LocationActions({ device, children }: LocationActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { navigateTo, showOnMap } = useTargetActions();
  const canPlace = useHasRole(MANAGEMENT_ROLES);
  const point = device && getSitePoint(device);
  const target = point && { ...point, label: device.name, deviceId: device.id };
  const isUnplaced = device && !target;

  return (
    <>
      {isUnplaced && (
        <Notice
          icon="location"
          text={t(canPlace ? 'map.notPlacedBody' : 'map.askToPlace', { name: device.name })}
        />
      )}
      {(target || (isUnplaced && canPlace) || children) && (
        <View className="flex-row gap-2.5">
          {target && (
            <ActionTile icon="navigate" label={t('map.navigate')} onPress={() => navigateTo(target)} />
          )}
          {target && <ActionTile icon="map" label={t('map.showOnMap')} onPress={() => showOnMap(target)} />}
          {isUnplaced && canPlace && (
            <ActionTile
              icon="location"
              label={t('map.place')}
              onPress={() => navigation.navigate('DevicePlacement', { deviceId: device.id })}
            />
          )}
          {children}
        </View>
      )}
    </>
  );
}

/** Looks the device up, also offline. A contractor cannot read devices: give `LocationActions` the position. */
export function DeviceLocationActions({
  deviceId,
  children,
}: PropsWithChildren<{ deviceId: string | null }>): ReactNode {
  const { data: device } = useDevice(deviceId);
  const savedDevice = useDeviceDirectory().data?.find(({ id }) => id === deviceId);
  return <LocationActions device={device ?? savedDevice}>{children}</LocationActions>;
}
