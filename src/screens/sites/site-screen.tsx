import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloorView } from '@/components/map/floor-view';
import { NumberPin } from '@/components/map/pins';
import { IconButton } from '@/components/ui/icon-button';
import { Menu, MenuItem } from '@/components/ui/menu';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useMarkers } from '@/hooks/sites/use-markers';
import { useSite } from '@/hooks/sites/use-sites';
import { useZoneShapes } from '@/hooks/sites/use-zone-shapes';
import { useZones } from '@/hooks/sites/use-zones';
import type { Schemas } from '@/lib/api/types';
import { getSitePoint } from '@/lib/map/geometry';
import { describeSite, getZoneName } from '@/lib/map/site-labels';

export function SiteScreen({ route }: StaticScreenProps<{ siteId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sites.site')} query={useSite(route.params.siteId)} skeleton={<DetailSkeleton />}>
      {(site) => <SiteDetail site={site} />}
    </QueryScreen>
  );
}

function SiteDetail({ site }: { site: Schemas['Site'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: markers = [] } = useMarkers();
  const shapes = useZoneShapes(site.id);
  const siteId = site.id;
  const hasPlan = site.plan_width_m !== null;

  const markerPins = markers.flatMap((marker) => {
    const point = getSitePoint(marker);
    return point?.siteId === siteId
      ? { ...point, id: marker.id, content: <NumberPin value={marker.number} size={24} /> }
      : [];
  });

  return (
    <Screen
      title={site.name}
      subtitle={describeSite(site)}
      actions={
        <IconButton
          icon="edit"
          label={t('sites.editSite')}
          onPress={() => navigation.navigate('SiteEditor', { siteId })}
        />
      }
    >
      <ScrollContent>
        {site.bounds && site.floor_status === 'failed' && (
          <Notice tone="error" text={t('sites.rebuildFailed')} />
        )}
        {site.bounds && site.floor_status === 'building' && (
          <Notice tone="info" text={t('map.buildingTitle')} />
        )}
        <View className="h-[360px] overflow-hidden rounded-card">
          <FloorView site={site} shapes={shapes} pins={markerPins} />
        </View>
        {site.bounds && (
          <>
            <Menu>
              <MenuItem
                icon="arView"
                label={t(hasPlan ? 'sites.scanMarkers' : 'sites.rescan')}
                onPress={() => navigation.navigate('SiteScan', { siteId })}
              />
              {hasPlan && (
                <MenuItem
                  icon="ruler"
                  label={t('sites.plan.setScale')}
                  onPress={() => navigation.navigate('PlanEditor', { siteId })}
                />
              )}
              <MenuItem
                icon="qrCode"
                label={t('sites.markers.title')}
                value={String(markerPins.length)}
                onPress={() => navigation.navigate('Markers')}
              />
            </Menu>
            <ZoneList siteId={siteId} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

function ZoneList({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: zones = [] } = useZones(siteId);

  return (
    <Section title={t('sites.zones.title')}>
      <Text variant="caption" color="muted">
        {t('sites.zones.summary')}
      </Text>
      <Menu>
        {zones.map((zone) => (
          <MenuItem
            key={zone.id}
            icon={zone.kind === 'walkway' ? 'walk' : 'restricted'}
            label={getZoneName(zone)}
            value={zone.name && t(`sites.zones.kinds.${zone.kind}`)}
            onPress={() => navigation.navigate('ZoneEditor', { siteId, zoneId: zone.id })}
          />
        ))}
        <MenuItem
          icon="add"
          label={t('sites.zones.add')}
          onPress={() => navigation.navigate('ZoneEditor', { siteId })}
        />
      </Menu>
    </Section>
  );
}
