import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { invalidateResources } from '@/lib/query-client';
import type { ServerEvents } from '@/lib/realtime/events';

import { useSocketEvent } from './use-socket';

const MIN_REFETCH_INTERVAL_MS = 1000;

/** Refetches `resources` when `eventName` arrives: at once, then at most once a second during a burst. */
export function useEventInvalidation(eventName: keyof ServerEvents, resources: string[]): void {
  const queryClient = useQueryClient();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastRefetchTime = useRef(0);

  useSocketEvent(eventName, () => {
    if (timer.current) return;
    const delayMs = Math.max(0, lastRefetchTime.current + MIN_REFETCH_INTERVAL_MS - Date.now());
    timer.current = setTimeout(() => {
      timer.current = undefined;
      lastRefetchTime.current = Date.now();
      invalidateResources(queryClient, resources);
    }, delayMs);
  });
  useEffect(() => () => clearTimeout(timer.current), []);
}
