import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { ServerEvents } from '@/lib/realtime/events';

import { useSocketEvent } from './use-socket';

const MIN_REFETCH_INTERVAL_MS = 1000;

/** Refetches `resources` when `eventName` arrives: at once, then at most once a second during a burst. */
export function useEventInvalidation(eventName: keyof ServerEvents, resources: string[]): void {
  const queryClient = useQueryClient();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastRefetchTime = useRef(0);
  const lastRefetch = useRef<Promise<unknown>>(undefined);

  useSocketEvent(eventName, () => {
    if (timer.current) return;
    const delayMs = Math.max(0, lastRefetchTime.current + MIN_REFETCH_INTERVAL_MS - Date.now());
    timer.current = setTimeout(async () => {
      // An invalidation discards the refetch in flight, so a burst would starve a slow connection.
      await lastRefetch.current;
      timer.current = undefined;
      lastRefetchTime.current = Date.now();
      lastRefetch.current = Promise.all(
        resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })),
      );
    }, delayMs);
  });
  useEffect(() => () => clearTimeout(timer.current), []);
}
