import type { Schemas } from './api/types';

/** Returns the in-app path of the object that `notification` is about. */
export function getNotificationLink({ kind, target_id }: Schemas['Notification']): string {
  return kind === 'alarm' && target_id ? `/alarm-events/${target_id}` : '/';
}
