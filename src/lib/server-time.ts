import { useSessionStore } from '@/stores/session-store';

// An offset this small may be no more than the latency of the response that revealed it.
const MIN_OFFSET_MS = 20_000;

/** Returns the server's clock minus the phone's, as of the last time that the server issued a token. */
function getClockOffsetMs(): number {
  const { session } = useSessionStore.getState();
  const encodedClaims = session?.access.split('.')[1];
  if (!session || !encodedClaims) return 0;
  const claims = JSON.parse(atob(encodedClaims.replaceAll('-', '+').replaceAll('_', '/'))) as { iat: number };
  const offsetMs = claims.iat * 1000 - session.receivedAt;
  return Math.abs(offsetMs) >= MIN_OFFSET_MS ? offsetMs : 0;
}

/** Returns the phone's time, corrected by its last known offset from the server, in ISO 8601. */
export function getServerTimestamp(): string {
  return new Date(Date.now() + getClockOffsetMs()).toISOString();
}
