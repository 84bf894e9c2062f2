import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader } from '@/components/ui/card';
import { MenuItem } from '@/components/ui/menu';
import { Sheet } from '@/components/ui/sheet';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useLocationLabel } from '@/hooks/messages/use-location-label';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Message } from '@/lib/messages/types';
import { showToast } from '@/lib/toast';

export function MessageActionsSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const { text, location } = message;
  const locationLabel = useLocationLabel(location);

  const copyText = async () => {
    onClose();
    await Clipboard.setStringAsync(text);
    showToast({ title: t('messages.copied') });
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
      {location && locationLabel ? (
        <>
          <CardHeader
            leading={<IconTile icon="location" />}
            title={locationLabel}
            subtitle={
              location.custom
                ? t('messages.location.picked')
                : t('messages.location.sender', {
                    time: formatTimestamp(location.recorded_at ?? message.sent_at),
                  })
            }
          />
        </>
      ) : null}
      <View>{text ? <MenuItem icon="copy" label={t('messages.copy')} onPress={copyText} /> : null}</View>
    </Sheet>
  );
}
