import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { OwnPositionPin } from '@/components/map/pins';
import { PointPicker } from '@/components/map/point-picker';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useArState } from '@/hooks/ar/use-ar-session';
import { useSite } from '@/hooks/sites/use-sites';
import { MIN_MAP_POINT_DISTANCE_M } from '@/lib/ar/alignment';
import { getBearing, getDistance, type Point2 } from '@/lib/ar/geometry';
import type { ArSession } from '@/lib/ar/session';
import { getIsTracking } from '@/lib/ar/session-state';

import type { ArFallback } from './ar-unavailable';

const MAP_HEIGHT_FRACTION = 0.45;

type MapAlignmentPanelProps = { session: ArSession; siteId: string; alternative?: ArFallback };

/** Aligns `session` from where the user stands and what they face, both tapped on the map. */
export function MapAlignmentPanel({ session, siteId, alternative }: MapAlignmentPanelProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const siteQuery = useSite(siteId);
  const isTracking = useArState(session, getIsTracking);
  const [standingPoint, setStandingPoint] = useState<Point2 | null>(null);
  const [facedPoint, setFacedPoint] = useState<Point2 | null>(null);
  const hasBothPoints = standingPoint !== null && facedPoint !== null;
  const isTooClose = hasBothPoints && getDistance(standingPoint, facedPoint) < MIN_MAP_POINT_DISTANCE_M;

  const restartButton = (
    <Button
      variant="secondary"
      label={t('ar.align.restart')}
      onPress={() => {
        setStandingPoint(null);
        setFacedPoint(null);
      }}
    />
  );

  // The map makes way, so that the centre of the camera's view can be seen.
  if (hasBothPoints && !isTooClose)
    return (
      <>
        <Text variant="strong">{t('ar.align.aim')}</Text>
        <View className="flex-row gap-3">
          {restartButton}
          <Button
            icon="align"
            label={t('ar.align.confirm')}
            isDisabled={!isTracking}
            onPress={() => session.alignToMapPoints(standingPoint, facedPoint)}
            className="flex-1"
          />
        </View>
      </>
    );

  const heading = hasBothPoints ? getBearing(standingPoint, facedPoint) : undefined;
  const instruction = standingPoint ? t('ar.align.pickFaced') : t('ar.align.pickStanding');
  return (
    <>
      <Text role="status" variant="strong" color={isTooClose ? 'warning' : 'foreground'}>
        {isTooClose ? t('ar.align.tooClose') : instruction}
      </Text>
      <View style={{ height: height * MAP_HEIGHT_FRACTION }}>
        <QueryState query={siteQuery}>
          {(site) => (
            <PointPicker
              site={site}
              value={facedPoint}
              onChange={standingPoint ? setFacedPoint : setStandingPoint}
              pins={
                standingPoint
                  ? [{ ...standingPoint, id: 'own', content: <OwnPositionPin heading={heading} /> }]
                  : []
              }
            />
          )}
        </QueryState>
      </View>
      {standingPoint ? restartButton : alternative && <Button {...alternative} variant="secondary" />}
    </>
  );
}
