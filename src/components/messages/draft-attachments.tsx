import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import type { LocalMedia } from '@/lib/files/local-media';

export function DraftMedia({
  media,
  onRemove,
}: {
  media: LocalMedia[];
  onRemove: (media: LocalMedia) => void;
}): ReactNode {
  const { t } = useTranslation();
  if (media.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
      {media.map((item) => (
        <Touchable
          key={item.id}
          aria-label={t('messages.removeAttachment', { name: item.name })}
          onPress={() => onRemove(item)}
        >
          <MediaThumbnail media={item} className="h-20 w-20" />
          <View className="absolute end-1 top-1 h-6 w-6 items-center justify-center rounded-full bg-ink">
            <Icon name="close" size={14} color="paper" />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

type DraftChipProps = { icon: IconName; label: string; onRemove: () => void };

export function DraftChip({ icon, label, onRemove }: DraftChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center gap-2 self-start rounded-full bg-fill ps-4">
      <Icon name={icon} size={18} />
      <Text variant="label" numberOfLines={1} className="shrink">
        {label}
      </Text>
      <IconButton
        variant="plain"
        icon="close"
        label={t('messages.removeAttachment', { name: label })}
        onPress={onRemove}
      />
    </View>
  );
}
