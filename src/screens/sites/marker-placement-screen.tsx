import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { MapFormScreen } from '@/components/map/map-form-screen';
import { OwnPositionPin } from '@/components/map/pins';
import { PointPicker } from '@/components/map/point-picker';
import { RequireSite } from '@/components/map/require-site';
import { SiteSwitcher } from '@/components/map/site-switcher';
import { IconButton } from '@/components/ui/icon-button';
import { QueryScreen } from '@/components/ui/query-state';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useMarker, useUpdateMarker } from '@/hooks/sites/use-markers';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { decimalText } from '@/lib/form-schemas';
import { getSitePoint } from '@/lib/map/geometry';
import { requiredSitePoint } from '@/lib/map/point-schema';
import { formatNumber } from '@/lib/numbers';

const DEFAULT_HEIGHT_M = 1.5;
const TURN_STEP = Math.PI / 12;

const poseSchema = z.object({ point: requiredSitePoint, yaw: z.number(), z: decimalText });

export function MarkerPlacementScreen({ route }: StaticScreenProps<{ markerId: string }>): ReactNode {
  const { t } = useTranslation();
  const [chosenSiteId, setChosenSiteId] = useState<string>();
  return (
    <QueryScreen
      title={t('map.place')}
      query={useMarker(route.params.markerId)}
      skeleton={<DetailSkeleton />}
    >
      {(marker) => (
        <RequireSite title={t('map.place')} preferredId={chosenSiteId ?? marker.site_id}>
          {(site) => <PoseForm key={site.id} marker={marker} site={site} onSiteChange={setChosenSiteId} />}
        </RequireSite>
      )}
    </QueryScreen>
  );
}

type PoseFormProps = {
  marker: Schemas['Marker'];
  site: Schemas['Site'];
  onSiteChange: (siteId: string) => void;
};

function PoseForm({ marker, site, onSiteChange }: PoseFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateMarker = useUpdateMarker(marker.id);
  const form = useValidatedForm({
    schema: poseSchema,
    defaultValues: {
      point: marker.site_id === site.id ? getSitePoint(marker) : null,
      yaw: marker.yaw ?? 0,
      z: formatNumber(marker.z ?? DEFAULT_HEIGHT_M),
    },
    onSubmit: async ({ point: { siteId, x, y }, ...pose }) => {
      await updateMarker.mutateAsync({ site_id: siteId, x, y, ...pose });
      navigation.goBack();
    },
  });
  const { value: point, onChange: setPoint, error } = form.getFieldProps('point');
  const { value: yaw, onChange: setYaw } = form.getFieldProps('yaw');

  return (
    <MapFormScreen
      title={t('map.place')}
      subtitle={t('sites.markers.name', { number: marker.number })}
      form={form}
      submitLabel={t('common.save')}
      hint={t('sites.markers.placeHint')}
      error={error}
      toolbar={
        <View className="flex-row">
          <SiteSwitcher site={site} onChange={onSiteChange} />
        </View>
      }
      fields={
        <View className="flex-row items-end gap-2">
          <View className="flex-1">
            <TextField
              kind="decimal"
              label={t('sites.markers.height')}
              suffix={t('sites.metres')}
              {...form.getFieldProps('z')}
            />
          </View>
          <IconButton
            icon="rotateLeft"
            label={t('sites.markers.turnLeft')}
            onPress={() => setYaw(yaw + TURN_STEP)}
          />
          <IconButton
            icon="rotateRight"
            label={t('sites.markers.turnRight')}
            onPress={() => setYaw(yaw - TURN_STEP)}
          />
        </View>
      }
    >
      <PointPicker
        site={site}
        value={null}
        onChange={({ x, y }) => setPoint({ siteId: site.id, x, y })}
        pins={point ? [{ ...point, id: marker.id, content: <OwnPositionPin heading={yaw} /> }] : []}
      />
    </MapFormScreen>
  );
}
