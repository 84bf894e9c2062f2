import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader } from '@/components/ui/card';
import { MenuItem } from '@/components/ui/menu';
import { Sheet } from '@/components/ui/sheet';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useTargetActions } from '@/hooks/map/use-target-actions';
import { useLocationLabel } from '@/hooks/messages/use-location-label';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useDateFormat } from '@/hooks/use-date-format';
import { copyMessageText } from '@/lib/messages/clipboard';
import type { Message } from '@/lib/messages/types';

export function MessageActionsSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const { text, location, card } = message;
  const locationLabel = useLocationLabel(location);

  const navigation = useNavigation();
  const { navigateTo, showOnMap } = useTargetActions();
  const canCreateWork = useHasRole(MANAGEMENT_ROLES);
  const target =
    location && locationLabel
      ? { siteId: location.site_id, x: location.x, y: location.y, label: locationLabel }
      : null;

  const closeAndRun = (action: () => unknown) => () => {
    onClose();
    action();
  };
  const createWorkOrder = () => {
    const deviceId = card?.kind === 'device' ? card.id : location?.nearby_device?.id;
    const parameters = {
      description: text,
      deviceId: deviceId ?? undefined,
      conversationId: message.conversation_id,
    };
    navigation.dispatch(CommonActions.navigate('WorkOrderEditor', parameters));
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`${message.sender.display_name} · ${formatTimestamp(message.sent_at)}`}
    >
      {text ? (
        <Text color="muted" numberOfLines={3}>
          {text}
        </Text>
      ) : null}
      {location && target && (
        <CardHeader
          leading={<IconTile icon="location" />}
          title={target.label}
          subtitle={
            location.custom
              ? t('messages.location.picked')
              : t('messages.location.sender', {
                  time: formatTimestamp(location.recorded_at ?? message.sent_at),
                })
          }
        />
      )}
      <View>
        {target && (
          <MenuItem icon="map" label={t('map.showOnMap')} onPress={closeAndRun(() => showOnMap(target))} />
        )}
        {target && (
          <MenuItem
            icon="navigate"
            label={t('map.navigate')}
            onPress={closeAndRun(() => navigateTo(target))}
          />
        )}
        {text ? (
          <MenuItem
            icon="copy"
            label={t('messages.copy')}
            onPress={closeAndRun(() => copyMessageText(text))}
          />
        ) : null}
        {canCreateWork && (
          <MenuItem
            icon="work"
            label={t('messages.createWorkOrder')}
            onPress={closeAndRun(createWorkOrder)}
          />
        )}
      </View>
    </Sheet>
  );
}
