import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { MapFormScreen } from '@/components/map/map-form-screen';
import { NumberPin } from '@/components/map/pins';
import { PointPicker } from '@/components/map/point-picker';
import { DeleteButton } from '@/components/ui/delete-button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryScreen } from '@/components/ui/query-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useSite } from '@/hooks/sites/use-sites';
import { useZoneShapes } from '@/hooks/sites/use-zone-shapes';
import { useDeleteZone, useSaveZone, useZones } from '@/hooks/sites/use-zones';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { parsePolygon } from '@/lib/map/geometry';
import { getZoneName } from '@/lib/map/site-labels';

const ZONE_KINDS = ['restricted', 'walkway'] as const;

const zoneSchema = z.object({
  kind: z.enum(ZONE_KINDS),
  name: z.string().trim(),
  points: z.array(z.array(z.number())).min(3, 'corners_required'),
});

export function ZoneEditorScreen({
  route,
}: StaticScreenProps<{ siteId: string; zoneId?: string }>): ReactNode {
  const { t } = useTranslation();
  const { siteId, zoneId } = route.params;
  const title = t(zoneId ? 'sites.zones.edit' : 'sites.zones.add');
  const zonesQuery = useZones(siteId);

  return (
    <QueryScreen title={title} query={useSite(siteId)} skeleton={<DetailSkeleton />}>
      {(site) => (
        <QueryScreen title={title} query={zonesQuery} skeleton={<DetailSkeleton />}>
          {(zones) => <ZoneForm title={title} site={site} zone={zones.find(({ id }) => id === zoneId)} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function ZoneForm({ title, site, zone }: { title: string; site: Schemas['Site']; zone?: Schemas['Zone'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newId = useNewId();
  const saveZone = useSaveZone(zone?.id);
  const deleteZone = useDeleteZone();
  const otherShapes = useZoneShapes(site.id).filter(({ id }) => id !== zone?.id);
  const form = useValidatedForm({
    schema: zoneSchema,
    defaultValues: { kind: zone?.kind ?? 'restricted', name: zone?.name ?? '', points: zone?.points ?? [] },
    onSubmit: async (values) => {
      await saveZone.mutateAsync({ id: newId, site_id: site.id, ...values });
      navigation.goBack();
    },
  });
  const { value: points, onChange: setPoints, error } = form.getFieldProps('points');
  const { kind } = form.values;
  const corners = parsePolygon(points);

  return (
    <MapFormScreen
      title={title}
      form={form}
      submitLabel={t('common.save')}
      hint={t(`sites.zones.hints.${kind}`)}
      error={error}
      isDeleting={deleteZone.isPending}
      actions={
        zone && (
          <DeleteButton
            id={zone.id}
            name={getZoneName(zone)}
            consequence={t('sites.zones.deleteBody')}
            mutation={deleteZone}
          />
        )
      }
      toolbar={
        <View className="flex-row gap-2">
          <View className="flex-1">
            <SegmentedControl
              options={ZONE_KINDS.map((value) => ({ value, label: t(`sites.zones.kinds.${value}`) }))}
              {...form.getFieldProps('kind')}
            />
          </View>
          <IconButton
            icon="undo"
            label={t('sites.zones.undo')}
            isDisabled={points.length === 0}
            onPress={() => setPoints(points.slice(0, -1))}
          />
        </View>
      }
      fields={<TextField label={t('sites.zones.name')} {...form.getFieldProps('name')} />}
    >
      <PointPicker
        site={site}
        value={null}
        onChange={({ x, y }) => setPoints([...points, [x, y]])}
        shapes={corners.length > 1 ? [...otherShapes, { id: 'draft', kind, points: corners }] : otherShapes}
        pins={corners.map((corner, index) => ({
          ...corner,
          id: String(index),
          content: <NumberPin value={index + 1} size={22} />,
        }))}
      />
    </MapFormScreen>
  );
}
