import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlignedArView } from '@/components/ar/aligned-ar-view';
import { OffScreenPointer } from '@/components/ar/off-screen-pointer';
import { RouteMap } from '@/components/ar/route-map';
import { RouteSummary } from '@/components/ar/route-summary';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useArAvailability } from '@/hooks/ar/use-ar-availability';
import { useArSession, useSitePose } from '@/hooks/ar/use-ar-session';
import { useGuidance } from '@/hooks/ar/use-guidance';
import { createLabelNode } from '@/lib/ar/label-node';
import type { MapTarget } from '@/lib/map/geometry';

export function NavigateScreen({ route: { params: target } }: StaticScreenProps<MapTarget>): ReactNode {
  const { t } = useTranslation();
  const availability = useArAvailability();

  switch (availability) {
    case 'checking':
      return <View className="flex-1 bg-ink" />;
    case 'available':
      return <CameraNavigation target={target} />;
    case 'unsupported':
      return <RouteMap target={target} notice={<Notice text={t('ar.navigate.noAr')} />} />;
    case 'denied': {
      const notice = (
        <Notice icon="camera" text={t('ar.navigate.noCamera')}>
          <Button isCompact label={t('ar.openSettings')} onPress={() => void Linking.openSettings()} />
        </Notice>
      );
      return <RouteMap target={target} notice={notice} />;
    }
  }
}

function CameraNavigation({ target }: { target: MapTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useArSession();
  const pose = useSitePose(session);
  const { nodes, banner, plan, guidance } = useGuidance(session, target.siteId, target);
  const [isMapShown, setIsMapShown] = useState(false);
  const hasArrived = guidance?.hasArrived ?? false;
  const showMap = () => setIsMapShown(true);

  useEffect(() => {
    if (hasArrived) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [hasArrived]);

  return (
    <View className="flex-1">
      {/* The camera keeps running behind the map, so the alignment is kept and the map follows the user. */}
      <View className="flex-1" aria-hidden={isMapShown}>
        <AlignedArView
          session={session}
          siteId={target.siteId}
          title={t('ar.navigate.title')}
          banner={banner}
          nodes={
            pose && plan
              ? [...nodes, createLabelNode('target', target.label, { ...target, z: 1.7 }, pose)]
              : []
          }
          overlay={<OffScreenPointer side={guidance?.offScreenSide ?? null} />}
          fallback={{ label: t('ar.navigate.useMap'), onPress: showMap }}
        >
          <RouteSummary
            label={target.label}
            distance={hasArrived ? undefined : guidance?.remainingDistance}
            route={typeof plan?.route === 'object' ? plan.route : undefined}
          />
          <View className="flex-row gap-3">
            <Button variant="secondary" icon="map" label={t('ar.navigate.map')} onPress={showMap} />
            <Button
              icon="check"
              label={t('ar.navigate.arrived')}
              onPress={() => navigation.goBack()}
              className="flex-1"
            />
          </View>
        </AlignedArView>
      </View>
      {isMapShown && (
        <View className="absolute inset-0">
          <RouteMap
            target={target}
            live={{ pose, plan, guidance }}
            onShowCamera={() => setIsMapShown(false)}
          />
        </View>
      )}
    </View>
  );
}
