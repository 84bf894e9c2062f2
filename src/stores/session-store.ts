import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/lib/api/types';
import { getServices } from '@/services/registry';
import type { SecureStorage } from '@/services/secure-storage';

export type Session = Schemas['SessionTokens'] & { receivedAt: number };

type SessionState = {
  session: Session | null;
  /** The server, not the user, ended the last session. */
  isExpired: boolean;
};

// The store is created before the services are installed, so each call looks them up.
const secureStorage: SecureStorage = {
  getItem: (key) => getServices().secureStorage.getItem(key),
  setItem: (key, value) => getServices().secureStorage.setItem(key, value),
  removeItem: (key) => getServices().secureStorage.removeItem(key),
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, isExpired: false }), {
    name: 'session',
    storage: createJSONStorage(() => secureStorage),
    skipHydration: true,
  }),
);

export function getAccountId(state: SessionState): string | null {
  return state.session?.user.id ?? null;
}

export function startSession(tokens: Schemas['SessionTokens']): void {
  useSessionStore.setState({ session: { ...tokens, receivedAt: Date.now() }, isExpired: false });
}

export function updateSessionUser(user: Schemas['CurrentUser']): void {
  useSessionStore.setState(({ session }) =>
    session?.user.id === user.id ? { session: { ...session, user } } : {},
  );
}

export function endSession({ isExpired }: { isExpired: boolean }): void {
  useSessionStore.setState({ session: null, isExpired });
}
