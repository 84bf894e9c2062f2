import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagCard } from '@/components/tags/tag-card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useDevice } from '@/hooks/tags/use-devices';
import { useTags } from '@/hooks/tags/use-tags';

export function DeviceScreen({ route }: StaticScreenProps<{ deviceId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceId } = route.params;
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const tagsQuery = useTags({ device_id: deviceId });

  return (
    <QueryScreen title={t('tags.device')} query={useDevice(deviceId)}>
      {(device) => (
        <Screen
          title={device?.name ?? t('tags.device')}
          subtitle={device?.description}
          actions={
            canEdit && (
              <IconButton
                icon="edit"
                label={t('tags.editDevice')}
                onPress={() => navigation.navigate('DeviceEditor', { deviceId })}
              />
            )
          }
        >
          <ItemList
            query={tagsQuery}
            renderItem={(tag) => <TagCard tag={tag} hasDeviceName={false} />}
            emptyState={
              <EmptyState
                icon="sensor"
                title={t('tags.emptyTagsTitle')}
                body={t('tags.emptyDeviceTagsBody')}
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
