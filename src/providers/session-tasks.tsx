import type { ReactNode } from 'react';

import { useOfflineNavigation } from '@/hooks/ar/use-navigation-mesh';
import { useHmiInvalidation } from '@/hooks/hmi/use-hmi-invalidation';
import { useMapSync } from '@/hooks/map/use-map-sync';
import { usePositionSharing } from '@/hooks/map/use-position-sharing';
import { useMessageEvents } from '@/hooks/messages/use-message-events';
import { useNotificationDelivery } from '@/hooks/notifications/use-notification-delivery';
import { useSystemNotificationTaps } from '@/hooks/notifications/use-notification-opening';
import { useQueueDelivery } from '@/hooks/queue/use-queue-delivery';
import { useEventInvalidation } from '@/hooks/realtime/use-event-invalidation';
import { useProfileSync } from '@/hooks/session/use-profile-sync';
import { useOfflineWork } from '@/hooks/work/use-offline-work';
import { usePhotoRecovery } from '@/hooks/work/use-photo-recovery';

/** The work that runs for as long as a user is signed in, whichever screen is open. */
export function SessionTasks(): ReactNode {
  useProfileSync();
  useMapSync();
  useHmiInvalidation();
  useOfflineNavigation();
  usePositionSharing();
  useQueueDelivery();
  usePhotoRecovery();
  useOfflineWork();
  useMessageEvents();
  useNotificationDelivery();
  useSystemNotificationTaps();
  useEventInvalidation('notification:new', ['notifications', 'home']);
  useEventInvalidation('notification:read', ['notifications', 'home']);
  useEventInvalidation('alarm:event', ['alarm-events', 'device-timeline', 'handover', 'home']);
  useEventInvalidation('alarm:shelving', ['alarms']);
  useEventInvalidation('source:status', ['sources', 'home']);
  return null;
}
