import { useState } from 'react';

import type { Role } from '@/constants/roles';
import type { Schemas } from '@/lib/api/types';
import { useSessionStore } from '@/stores/session-store';

/** For screens that exist only while signed in. */
export function useCurrentUser(): Schemas['CurrentUser'] {
  const user = useSessionStore((state) => state.session?.user);
  // A screen can render once more between sign-out and its removal.
  const [initialUser] = useState(user);
  const currentUser = user ?? initialUser;
  if (!currentUser) throw new Error('useCurrentUser() was called with no session.');
  return currentUser;
}

export function useHasRole(roles: readonly Role[]): boolean {
  return useSessionStore(({ session }) => session !== null && roles.includes(session.user.role));
}
