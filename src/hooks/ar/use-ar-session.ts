import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Pose } from '@/lib/ar/geometry';
import { createArSession, type ArSession } from '@/lib/ar/session';
import { getSitePose, type ArSessionState } from '@/lib/ar/session-state';

/** Creates the session that a screen passes to its `ArView` or `AlignedArView`. */
export function useArSession(): ArSession {
  const [session] = useState(createArSession);
  return session;
}

export function useArState<Value>(session: ArSession, selector: (state: ArSessionState) => Value): Value {
  return useStore(session.store, useShallow(selector));
}

/** Renders up to ten times a second. Null while the session is unaligned or tracking is limited. */
export function useSitePose(session: ArSession): Pose | null {
  return useArState(session, getSitePose);
}
