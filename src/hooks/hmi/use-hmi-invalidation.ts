import { useEventInvalidation } from '@/hooks/realtime/use-event-invalidation';

export function useHmiInvalidation(): void {
  useEventInvalidation('hub:changed', ['hubs', 'widgets']);
  useEventInvalidation('anchor:changed', ['widgets', 'map']);
  // A widget carries the priority of its tag's active alarms.
  useEventInvalidation('alarm:event', ['hubs', 'widgets']);
}
