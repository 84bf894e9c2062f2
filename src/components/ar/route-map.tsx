import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloorView, type FloorPin } from '@/components/map/floor-view';
import { OwnPositionPin, TargetPin } from '@/components/map/pins';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { ArGuidance } from '@/hooks/ar/use-guidance';
import { useNavigationMesh } from '@/hooks/ar/use-navigation-mesh';
import { useSite } from '@/hooks/sites/use-sites';
import { useZones } from '@/hooks/sites/use-zones';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Pose } from '@/lib/ar/geometry';
import { parsePolygon, type MapTarget, type Point } from '@/lib/map/geometry';
import { findRoute } from '@/lib/routing/find-route';
import { useOwnPosition } from '@/stores/position-store';

import { RouteSummary } from './route-summary';

type RouteMapProps = {
  target: MapTarget;
  /** The camera's pose and route, while AR is tracking behind the map. */
  live?: Pick<ArGuidance, 'plan' | 'guidance'> & { pose: Pose | null };
  /** Why AR is not offered. */
  notice?: ReactNode;
  onShowCamera?: () => void;
};

/** The route on the floor map: from the camera, else from a tapped point, else from the last position. */
export function RouteMap({ target, live, notice, onShowCamera }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useDateFormat();
  const currentTime = useCurrentTime();
  const { data: site } = useSite(target.siteId);
  const { data: zones = [] } = useZones(target.siteId);
  const meshQuery = useNavigationMesh(target.siteId);
  const ownPosition = useOwnPosition();
  const [tappedPoint, setTappedPoint] = useState<Point | null>(null);

  const lastPosition = ownPosition?.siteId === target.siteId ? ownPosition : null;
  const start = live?.pose ?? tappedPoint ?? lastPosition;
  const mesh = meshQuery.data;
  const fixedStart = live?.pose ? null : start;
  const fixedResult = useMemo(
    () => (mesh && fixedStart ? findRoute(mesh, fixedStart, target) : undefined),
    [mesh, fixedStart, target],
  );
  const result = live?.plan?.route ?? fixedResult;
  const route = typeof result === 'string' ? undefined : result;

  const pins: FloorPin[] = [{ id: 'target', x: target.x, y: target.y, content: <TargetPin /> }];
  if (start)
    pins.push({ id: 'start', x: start.x, y: start.y, content: <OwnPositionPin heading={live?.pose?.yaw} /> });

  function getStartHint() {
    if (tappedPoint) return t('ar.navigate.startHere');
    if (!lastPosition) return t('ar.navigate.pickStart');
    return t('ar.navigate.startAge', { age: formatDuration(currentTime - lastPosition.recordedAt) });
  }

  const footer = (
    <View className="w-full gap-3">
      <RouteSummary
        label={target.label}
        distance={live?.guidance?.remainingDistance ?? route?.length}
        route={route}
      />
      {typeof result === 'string' && (
        <Notice
          tone="warning"
          icon="warning"
          text={`${t(`ar.navigate.noRoute.${result}.title`)}. ${t(`ar.navigate.noRoute.${result}.body`)}`}
        />
      )}
      {!live?.pose && (
        <Text variant={start ? 'caption' : 'strong'} color={start ? 'muted' : 'foreground'}>
          {getStartHint()}
        </Text>
      )}
      <View className="flex-row gap-3">
        {onShowCamera && (
          <Button
            variant="secondary"
            icon="arView"
            label={t('ar.navigate.useCamera')}
            onPress={onShowCamera}
          />
        )}
        <Button
          icon="check"
          label={t('ar.navigate.arrived')}
          onPress={() => navigation.goBack()}
          className="flex-1"
        />
      </View>
    </View>
  );

  return (
    <QueryScreen title={t('ar.navigate.title')} query={meshQuery} skeleton={<DetailSkeleton />}>
      {() => (
        <Screen title={t('ar.navigate.title')} subtitle={site?.name} toolbar={notice} footer={footer}>
          <View className="mx-5 flex-1 overflow-hidden rounded-card">
            {site && (
              <FloorView
                site={site}
                pins={pins}
                route={route?.points}
                shapes={zones.map(({ id, kind, points }) => ({ id, kind, points: parsePolygon(points) }))}
                onPress={live?.pose ? undefined : setTappedPoint}
                renderControls={(centre) =>
                  !live?.pose && (
                    <IconButton
                      icon="location"
                      label={t('map.pickCentre')}
                      onPress={() => setTappedPoint(centre)}
                    />
                  )
                }
              />
            )}
          </View>
        </Screen>
      )}
    </QueryScreen>
  );
}
