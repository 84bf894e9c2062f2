import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MarkerPicture } from '@/components/sites/marker-picture';
import { DeviceField } from '@/components/tags/device-field';
import { Card } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { Menu, MenuItem } from '@/components/ui/menu';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDeleteMarker, useMarker, useUpdateMarker } from '@/hooks/sites/use-markers';
import { useSites } from '@/hooks/sites/use-sites';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';

const markerSchema = z.object({ device_id: z.string().nullable() });

export function MarkerEditorScreen({ route }: StaticScreenProps<{ markerId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('sites.markers.title')}
      query={useMarker(route.params.markerId)}
      skeleton={<FormSkeleton />}
    >
      {(marker) => <MarkerForm marker={marker} />}
    </QueryScreen>
  );
}

function MarkerForm({ marker }: { marker: Schemas['Marker'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateMarker = useUpdateMarker(marker.id);
  const deleteMarker = useDeleteMarker();
  const siteName = useSites().data?.find(({ id }) => id === marker.site_id)?.name;
  const name = t('sites.markers.name', { number: marker.number });
  const form = useValidatedForm({
    schema: markerSchema,
    defaultValues: { device_id: marker.device_id },
    onSubmit: async (values) => {
      await updateMarker.mutateAsync(values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={name}
      form={form}
      submitLabel={t('common.save')}
      isDeleting={deleteMarker.isPending}
      actions={
        <DeleteButton
          id={marker.id}
          name={name}
          consequence={t('sites.markers.deleteBody')}
          mutation={deleteMarker}
        />
      }
    >
      <Card className="items-center">
        <MarkerPicture marker={marker} size={180} />
      </Card>
      <DeviceField label={t('sites.markers.device')} {...form.getFieldProps('device_id')} />
      <Menu>
        <MenuItem
          icon="location"
          label={t('sites.markers.position')}
          value={siteName ?? t('map.notPlaced')}
          onPress={() => navigation.navigate('MarkerPlacement', { markerId: marker.id })}
        />
      </Menu>
      <Text variant="caption" color="muted">
        {t('sites.markers.positionHint')}
      </Text>
    </FormScreen>
  );
}
