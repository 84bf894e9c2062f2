import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { MediaViewer } from '@/components/media/media-viewer';
import { TransferBar } from '@/components/media/transfer-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { isLocalMedia, type LocalMedia, type Media } from '@/lib/files/local-media';
import { getAttachmentKind } from '@/lib/messages/queue-kind';
import { useMessageUploadStore } from '@/stores/message-upload-store';

type MessageBubbleProps = PropsWithChildren<{
  isOwn: boolean;
  text: string;
  media: (Media | LocalMedia)[];
  /** The sender's name, above the first of their consecutive messages. */
  heading?: string;
  isHighlighted?: boolean;
  onLongPress?: () => void;
}>;

/** `children` follow the text and the media: a card, and the footer. */
export function MessageBubble({
  isOwn,
  text,
  media,
  heading,
  isHighlighted = false,
  onLongPress,
  children,
}: MessageBubbleProps): ReactNode {
  const [openMediaId, setOpenMediaId] = useState<string | null>(null);
  const ownerClass = isOwn ? 'rounded-se-md bg-primary' : 'rounded-ss-md bg-card';
  const widthClass = media.length > 0 ? 'w-[280px]' : 'w-auto';
  const borderClass = isHighlighted ? 'border-foreground' : 'border-transparent';

  return (
    <Pressable
      accessible={false}
      focusable={false}
      onLongPress={onLongPress}
      className={`max-w-[85%] gap-1.5 rounded-card border-2 px-3 py-2 ${ownerClass} ${widthClass} ${borderClass}`}
    >
      {heading ? (
        <Text variant="label" color="muted">
          {heading}
        </Text>
      ) : null}
      {text ? (
        // A message can be in either language, whichever the app is in.
        <Text color={isOwn ? 'ink' : 'foreground'} style={{ writingDirection: 'auto', textAlign: 'auto' }}>
          {text}
        </Text>
      ) : null}
      {media.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {media.map((item) => (
            <Attachment
              key={item.id}
              media={item}
              isSingle={media.length === 1}
              onPress={() => setOpenMediaId(item.id)}
            />
          ))}
        </View>
      )}
      {children}
      <MediaViewer items={media} openId={openMediaId} onClose={() => setOpenMediaId(null)} />
    </Pressable>
  );
}

type AttachmentProps = { media: Media | LocalMedia; isSingle: boolean; onPress: () => void };

/** Its height is fixed, so the thread does not move when the image loads. */
function Attachment({ media, isSingle, onPress }: AttachmentProps) {
  const { t } = useTranslation();
  const progress = useMessageUploadStore((state) => state[media.id]);

  return (
    <View className="grow basis-[45%]">
      <Touchable aria-label={t(`messages.contentKinds.${getAttachmentKind(media)}`)} onPress={onPress}>
        <MediaThumbnail media={media} className={isSingle ? 'h-44 w-full' : 'h-28 w-full'} />
      </Touchable>
      {isLocalMedia(media) && progress !== undefined && progress < 1 && (
        <View className="absolute inset-x-2 bottom-2 rounded-full bg-card p-1">
          <TransferBar
            label={t('media.uploading', { percent: Math.round(progress * 100) })}
            progress={progress}
          />
        </View>
      )}
    </View>
  );
}
