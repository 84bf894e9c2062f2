import { useTranslation } from 'react-i18next';

import { revokeSession } from '@/lib/api/access-token';
import { deleteDownloads } from '@/lib/files/media-downloads';
import { getServices } from '@/services/registry';
import { confirmAction } from '@/stores/confirmation-store';
import { countUnsentItems, useQueueStore } from '@/stores/queue-store';
import { endSession, useSessionStore } from '@/stores/session-store';

/** Returns a function that asks, then signs out at once, with or without a connection. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();

  return async () => {
    const count = countUnsentItems(useQueueStore.getState());
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      body: count > 0 ? t('sync.signOutWarning', { count }) : t('settings.signOut.body'),
      confirmLabel: t('settings.signOut.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { session } = useSessionStore.getState();
    void deleteDownloads();
    endSession({ isExpired: false });
    void getServices().notifications.dismissAll();
    // Offline, the server's session is left to expire; the phone no longer holds its tokens.
    if (session) await revokeSession(session.refresh).catch(() => undefined);
  };
}
