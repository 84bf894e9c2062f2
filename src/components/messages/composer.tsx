import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaSourceSheet } from '@/components/media/media-source-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';
import { useDraft } from '@/hooks/messages/use-draft';
import { useSharedPosition } from '@/hooks/messages/use-shared-position';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import { deleteLocalMedia, type LocalMedia } from '@/lib/files/local-media';
import { getSitePoint, type SitePoint } from '@/lib/map/geometry';
import { hasContent } from '@/lib/messages/drafts';
import { enqueueMessage } from '@/lib/messages/sending';
import { EMPTY_DRAFT, MAX_ATTACHMENT_COUNT, MAX_TEXT_LENGTH } from '@/lib/messages/types';
import { showToast } from '@/lib/toast';

import { DraftChip, DraftMedia } from './draft-attachments';
import { LocationPicker } from './location-picker';
import { CARD_KINDS } from './shared-card';

const INPUT_STYLE = { maxHeight: 132, paddingVertical: 12, alignSelf: 'center' } as const;

type ComposerProps = { conversationId: string; conversationTitle: string };

export function Composer({ conversationId, conversationTitle }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const [draft, updateDraft] = useDraft(conversationId);
  const [isMediaSheetOpen, setIsMediaSheetOpen] = useState(false);
  const [isPickingLocation, setIsPickingLocation] = useState(false);
  const { position, withholdPosition } = useSharedPosition();
  const { formatDuration } = useDateFormat();
  const currentTime = useCurrentTime();

  const sendDraft = () => {
    const location =
      draft.location ??
      (position && {
        site_id: position.siteId,
        x: position.x,
        y: position.y,
        recorded_at: new Date(position.recordedAt).toISOString(),
      });
    // Clearing first keeps a second tap from sending the draft again.
    updateDraft(() => EMPTY_DRAFT);
    enqueueMessage({ ...draft, location, conversationId, conversationTitle }).catch(() => {
      updateDraft(({ text }) => ({ ...draft, text: draft.text + text }));
      showToast({ title: t('messages.notQueued'), isError: true });
    });
  };
  const attachLocation = ({ siteId, x, y }: SitePoint) => {
    setIsPickingLocation(false);
    updateDraft(() => ({ location: { site_id: siteId, x, y, custom: true } }));
  };
  const removeMedia = (removed: LocalMedia) => {
    updateDraft(({ media }) => ({ media: media.filter(({ id }) => id !== removed.id) }));
    void deleteLocalMedia(removed);
  };

  return (
    <View className="flex-1 gap-2">
      <DraftMedia media={draft.media} onRemove={removeMedia} />
      {draft.card && (
        <DraftChip
          icon={CARD_KINDS[draft.card.kind].icon}
          label={draft.card.title}
          onRemove={() => updateDraft(() => ({ card: null }))}
        />
      )}
      {draft.location && (
        <DraftChip
          icon="location"
          label={t('messages.location.picked')}
          onRemove={() => updateDraft(() => ({ location: null }))}
        />
      )}
      {!draft.location && position && (
        <DraftChip
          icon="navigate"
          label={t('messages.location.own', { age: formatDuration(currentTime - position.recordedAt) })}
          onRemove={withholdPosition}
        />
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="camera"
          label={t('messages.attach')}
          isDisabled={draft.media.length >= MAX_ATTACHMENT_COUNT}
          onPress={() => setIsMediaSheetOpen(true)}
        />
        <View className="min-h-12 flex-1 flex-row items-end rounded-3xl border border-input-border bg-card ps-4">
          <TextInput
            multiline
            aria-label={t('messages.input')}
            placeholder={t('messages.input')}
            maxLength={MAX_TEXT_LENGTH}
            value={draft.text}
            onChangeText={(text) => updateDraft(() => ({ text }))}
            className="web:[field-sizing:content]"
            style={INPUT_STYLE}
          />
          <IconButton
            icon="location"
            variant="plain"
            label={t('messages.location.pick')}
            onPress={() => setIsPickingLocation(true)}
          />
        </View>
        <IconButton
          icon="send"
          variant="primary"
          label={t('messages.send')}
          isDisabled={!hasContent(draft)}
          onPress={sendDraft}
        />
      </View>
      {isPickingLocation && (
        <LocationPicker
          initialPoint={draft.location ? getSitePoint(draft.location) : position}
          onPick={attachLocation}
          onClose={() => setIsPickingLocation(false)}
        />
      )}
      <MediaSourceSheet
        isOpen={isMediaSheetOpen}
        onClose={() => setIsMediaSheetOpen(false)}
        sources={['camera', 'videoCamera', 'library']}
        onPick={(picked) => updateDraft(({ media }) => ({ media: [...media, picked] }))}
      />
    </View>
  );
}
