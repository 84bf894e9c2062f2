import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useTargetActions } from '@/hooks/map/use-target-actions';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useSites } from '@/hooks/sites/use-sites';
import type { Schemas } from '@/lib/api/types';
import { getSitePoint } from '@/lib/map/geometry';

export function SearchResultCard({ result }: { result: Schemas['SearchResult'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { navigateTo, showOnMap } = useTargetActions();
  const canPlace = useHasRole(MANAGEMENT_ROLES);
  const siteName = useSites().data?.find((site) => site.id === result.site_id)?.name;
  const { id, name, device_id: deviceId, device_name: deviceName } = result;
  const isTag = result.kind === 'tag';
  const point = getSitePoint(result);
  const target = point && { ...point, label: deviceName ?? name, deviceId: deviceId ?? undefined };

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={isTag ? 'sensor' : 'device'} />}
        title={name}
        subtitle={[isTag && deviceName, siteName].filter(Boolean).join(' · ')}
        trailing={<Icon name="forward" size={18} color="muted" />}
        onPress={() =>
          isTag ? navigation.navigate('Tag', { tagId: id }) : navigation.navigate('Device', { deviceId: id })
        }
      />
      {target ? (
        <View className="flex-row gap-2">
          <Button
            isCompact
            variant="secondary"
            icon="map"
            label={t('map.showOnMap')}
            onPress={() => showOnMap(target)}
            className="shrink grow"
          />
          <Button
            isCompact
            icon="navigate"
            label={t('map.navigate')}
            onPress={() => navigateTo(target)}
            className="shrink grow"
          />
        </View>
      ) : (
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="muted" className="flex-1">
            {t(deviceId ? 'map.notPlaced' : 'map.search.noDevice')}
          </Text>
          {canPlace && (
            <Button
              isCompact
              variant="secondary"
              label={t(deviceId ? 'map.place' : 'common.edit')}
              onPress={() =>
                deviceId
                  ? navigation.navigate('DevicePlacement', { deviceId })
                  : navigation.navigate('TagEditor', { tagId: id })
              }
            />
          )}
        </View>
      )}
    </Card>
  );
}
