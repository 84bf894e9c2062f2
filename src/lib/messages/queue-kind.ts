import { t } from 'i18next';

import { callApi } from '@/lib/api/client';
import { deleteLocalMedia, uploadLocalMedia, type LocalMedia } from '@/lib/files/local-media';
import { invalidateResources } from '@/lib/query-client';
import type { QueueKind } from '@/lib/queue/types';
import { useMessageUploadStore } from '@/stores/message-upload-store';

import { storeReceivedMessage } from './received-messages';
import type { OutgoingMessage } from './types';

// Progress reaches 1 only when the server has confirmed the file.
const MAX_UNCONFIRMED_PROGRESS = 0.99;

async function uploadAttachment(media: LocalMedia): Promise<void> {
  // A retry of the message must not send a long video again.
  if (useMessageUploadStore.getState()[media.id] === 1) return;
  await uploadLocalMedia(media, {
    onProgress: (progress) =>
      useMessageUploadStore.setState({ [media.id]: Math.min(progress, MAX_UNCONFIRMED_PROGRESS) }),
  });
  useMessageUploadStore.setState({ [media.id]: 1 });
}

export const messageQueueKind: QueueKind<OutgoingMessage> = {
  async send({ conversationId, text, media, location, card }, { id, queryClient, assertSignedIn }) {
    for (const attachment of media) {
      await uploadAttachment(attachment);
      assertSignedIn();
    }
    const message = await callApi((api) =>
      api.POST('/conversations/{id}/messages', {
        params: { path: { id: conversationId } },
        body: {
          id,
          text,
          location,
          media_ids: media.map((attachment) => attachment.id),
          card: card && { kind: card.kind, id: card.id },
        },
      }),
    );
    storeReceivedMessage(queryClient, message);
    invalidateResources(queryClient, ['conversations']);
  },

  describe: ({ conversationTitle, text, media, card }) => ({
    icon: 'message',
    title: conversationTitle ? t('messages.queueTitle', { name: conversationTitle }) : t('messages.input'),
    subtitle:
      text ||
      t(`messages.contentKinds.${media[0] ? getAttachmentKind(media[0]) : (card?.kind ?? 'location')}`),
  }),

  release: ({ media }) => Promise.all(media.map(deleteLocalMedia)),
};

export function getAttachmentKind(media: { kind: string }): 'image' | 'video' {
  return media.kind === 'video' ? 'video' : 'image';
}
