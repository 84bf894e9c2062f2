import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetButtons } from '@/components/map/entry-details';
import { createDeviceEntry, RANKS, type MapEntry } from '@/components/map/map-layers';
import { MapTitle } from '@/components/map/map-title';
import { IconPin } from '@/components/map/pins';
import { SiteMap } from '@/components/map/site-map';
import { IconButton } from '@/components/ui/icon-button';
import { QueryScreen } from '@/components/ui/query-state';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { EMPLOYEE_ROLES, MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useSite } from '@/hooks/sites/use-sites';
import type { MapTarget } from '@/lib/map/geometry';

/** "Show on map": the map above the screen that asked for it, with the target selected. */
export function MapTargetScreen({ route }: StaticScreenProps<MapTarget>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { siteId, x, y, label, deviceId } = route.params;
  const canReadDevices = useHasRole(EMPLOYEE_ROLES);
  const canMoveDevices = useHasRole(MANAGEMENT_ROLES);

  const entry: MapEntry =
    deviceId && canReadDevices
      ? createDeviceEntry({ id: deviceId, name: label, x, y, tag: null })
      : {
          id: 'target',
          x,
          y,
          rank: RANKS.other,
          title: label,
          pin: <IconPin icon="location" />,
          renderDetails: (target) => <TargetButtons target={target} />,
        };

  return (
    <QueryScreen title={t('common.tabs.Map')} query={useSite(siteId)} skeleton={<DetailSkeleton />}>
      {(site) => (
        <SiteMap
          site={site}
          initialEntry={entry}
          bar={
            <>
              <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
              <MapTitle title={site.name} />
              {deviceId && canMoveDevices && (
                <IconButton
                  icon="edit"
                  label={t('map.move')}
                  onPress={() => navigation.dispatch(StackActions.replace('DevicePlacement', { deviceId }))}
                />
              )}
            </>
          }
        />
      )}
    </QueryScreen>
  );
}
