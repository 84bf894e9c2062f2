import { MANAGEMENT_ROLES, type Role } from '@/constants/roles';
import type { Schemas } from '@/lib/api/types';

/** Returns the in-app path of the object that `notification` is about, for a user of `role`. */
export function getNotificationLink({ kind, target_id }: Schemas['Notification'], role: Role): string {
  if (!target_id) return '/notifications';
  switch (kind) {
    case 'alarm':
      return `/alarm-events/${target_id}`;
    case 'work_order':
      return `/work-orders/${target_id}`;
    case 'message':
      return `/conversations/${target_id}`;
    case 'source':
      return MANAGEMENT_ROLES.includes(role) ? `/sources/${target_id}` : '/alarms';
  }
}
