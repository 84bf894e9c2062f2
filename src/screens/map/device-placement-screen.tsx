import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { MapFormScreen } from '@/components/map/map-form-screen';
import { PointPicker } from '@/components/map/point-picker';
import { RequireSite } from '@/components/map/require-site';
import { SiteSwitcher } from '@/components/map/site-switcher';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { Chip } from '@/components/ui/chip';
import { QueryScreen } from '@/components/ui/query-state';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { SwitchField } from '@/components/ui/switch-field';
import { useDevice, useSaveDevice } from '@/hooks/tags/use-devices';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { getSitePoint } from '@/lib/map/geometry';
import { requiredSitePoint } from '@/lib/map/point-schema';
import { showToast } from '@/lib/toast';
import { confirmAction } from '@/stores/confirmation-store';

const placementSchema = z.object({
  point: requiredSitePoint,
  pinned: z.boolean(),
});

export function DevicePlacementScreen({ route }: StaticScreenProps<{ deviceId: string }>): ReactNode {
  const { t } = useTranslation();
  const [chosenSiteId, setChosenSiteId] = useState<string>();
  return (
    <QueryScreen
      title={t('map.place')}
      query={useDevice(route.params.deviceId)}
      skeleton={<DetailSkeleton />}
    >
      {(device) =>
        device && (
          <RequireSite title={t('map.place')} preferredId={chosenSiteId ?? device.site_id}>
            {(site) => (
              <PlacementForm key={site.id} device={device} site={site} onSiteChange={setChosenSiteId} />
            )}
          </RequireSite>
        )
      }
    </QueryScreen>
  );
}

type PlacementFormProps = {
  device: Schemas['Device'];
  site: Schemas['Site'];
  onSiteChange: (siteId: string) => void;
};

function PlacementForm({ device, site, onSiteChange }: PlacementFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveDevice = useSaveDevice(device.id);
  const savedPoint = getSitePoint(device);
  const form = useValidatedForm({
    schema: placementSchema,
    defaultValues: {
      point: savedPoint?.siteId === site.id ? savedPoint : null,
      pinned: device.pinned || !savedPoint,
    },
    onSubmit: async ({ point: { siteId, x, y }, pinned }) => {
      await saveDevice.mutateAsync({ name: device.name, site_id: siteId, x, y, pinned });
      navigation.goBack();
    },
  });
  const pointField = form.getFieldProps('point');

  const removeFromMap = async () => {
    const title = t('sites.placement.remove');
    const body = t('sites.placement.removeBody', { name: device.name });
    if (!(await confirmAction({ title, body, confirmLabel: title, isDestructive: true }))) return;
    saveDevice.mutate(
      { name: device.name, site_id: null, pinned: false },
      {
        onSuccess: () => navigation.goBack(),
        onError: (error) => showToast({ title: getErrorMessage(error), isError: true }),
      },
    );
  };

  return (
    <MapFormScreen
      title={t(savedPoint ? 'map.move' : 'map.place')}
      subtitle={device.name}
      form={form}
      submitLabel={t('common.save')}
      hint={t('sites.placement.hint')}
      error={pointField.error}
      isDeleting={saveDevice.isPending}
      actions={
        <ActionSheetButton
          title={device.name}
          actions={[
            savedPoint !== null && {
              icon: 'delete',
              label: t('sites.placement.remove'),
              isDestructive: true,
              onPress: removeFromMap,
            },
          ]}
        />
      }
      toolbar={
        <View className="flex-row flex-wrap gap-2">
          <SiteSwitcher site={site} onChange={onSiteChange} />
          <Chip
            icon="arView"
            label={t('sites.placement.inAr')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('DevicePlacementAr', { deviceId: device.id, siteId: site.id }),
              )
            }
          />
        </View>
      }
      fields={
        <SwitchField
          label={t('sites.placement.pinned')}
          hint={t('sites.placement.pinnedHint')}
          {...form.getFieldProps('pinned')}
        />
      }
    >
      <PointPicker
        site={site}
        value={pointField.value}
        onChange={(point) => pointField.onChange({ siteId: site.id, ...point })}
      />
    </MapFormScreen>
  );
}
