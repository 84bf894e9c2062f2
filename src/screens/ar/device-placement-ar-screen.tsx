import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlignedArView } from '@/components/ar/aligned-ar-view';
import { Reticle } from '@/components/ar/ar-chrome';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useArSession, useSitePose } from '@/hooks/ar/use-ar-session';
import { useDevice, useSaveDevice } from '@/hooks/tags/use-devices';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { Point3 } from '@/lib/ar/geometry';
import { createLabelNode } from '@/lib/ar/label-node';
import { showToast } from '@/lib/toast';

export function DevicePlacementArScreen({
  route,
}: StaticScreenProps<{ deviceId: string; siteId: string }>): ReactNode {
  const { t } = useTranslation();
  const { deviceId, siteId } = route.params;
  return (
    <QueryScreen title={t('ar.place.title')} query={useDevice(deviceId)} skeleton={<DetailSkeleton />}>
      {(device) => device && <DevicePlacement device={device} siteId={siteId} />}
    </QueryScreen>
  );
}

function DevicePlacement({ device, siteId }: { device: Schemas['Device']; siteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useArSession();
  const pose = useSitePose(session);
  const saveDevice = useSaveDevice(device.id);
  const [point, setPoint] = useState<Point3 | null>(null);
  const [hasMissed, setHasMissed] = useState(false);
  const { name } = device;
  useDiscardConfirmation(point !== null && !saveDevice.isPending && !saveDevice.isSuccess);

  const markPoint = async () => {
    const hitPoint = await session.hitTest();
    setHasMissed(!hitPoint);
    if (hitPoint) setPoint(hitPoint);
  };

  const savePoint = ({ x, y }: Point3) =>
    saveDevice.mutate(
      { name, site_id: siteId, x, y, pinned: device.pinned || !device.site_id },
      {
        onSuccess: () => {
          showToast({ title: t('ar.place.saved', { name }) });
          navigation.goBack();
        },
      },
    );

  return (
    <AlignedArView
      session={session}
      siteId={siteId}
      title={t('ar.place.title')}
      banner={{ icon: 'location', title: point ? t('ar.place.check') : t('ar.place.aim', { name }) }}
      nodes={point && pose ? [createLabelNode('device', name, { ...point, z: point.z + 0.25 }, pose)] : []}
      overlay={<Reticle />}
      fallback={{
        label: t('ar.place.useMap'),
        onPress: () => navigation.dispatch(StackActions.replace('DevicePlacement', { deviceId: device.id })),
      }}
    >
      <Text color="muted">{t(point ? 'ar.place.checkBody' : 'ar.place.aimBody')}</Text>
      {hasMissed && <Notice tone="warning" text={t('ar.place.noSurface')} />}
      {saveDevice.error && <Notice tone="error" text={getErrorMessage(saveDevice.error)} />}
      <View className="flex-row gap-3">
        <Button
          variant={point ? 'secondary' : 'primary'}
          icon="location"
          label={t(point ? 'ar.place.move' : 'ar.place.mark')}
          isDisabled={!pose}
          onPress={markPoint}
          className="flex-1"
        />
        {point && (
          <Button
            icon="check"
            label={t('common.save')}
            isLoading={saveDevice.isPending}
            onPress={() => savePoint(point)}
            className="flex-1"
          />
        )}
      </View>
    </AlignedArView>
  );
}
