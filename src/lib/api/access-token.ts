import { getServerUrl } from '@/stores/preferences-store';
import { endSession, startSession, useSessionStore, type Session } from '@/stores/session-store';

import { ApiError } from './errors';
import { sendRequest } from './transport';
import type { Schemas } from './types';

// The server's access tokens last 15 minutes. A refused token is refreshed whatever its age.
const REFRESH_AFTER_MS = 14 * 60_000;

let pendingRefresh: { refreshToken: string; result: Promise<string> } | null = null;

/** Returns an access token that has not expired, refreshing the session if needed. */
export async function getAccessToken(): Promise<string> {
  const session = requireSession();
  return Date.now() - session.receivedAt < REFRESH_AFTER_MS ? session.access : refreshAccessToken();
}

/** Concurrent callers share one request. A 401 ends the session; any other failure keeps it. */
export async function refreshAccessToken(): Promise<string> {
  const refreshToken = requireSession().refresh;
  if (pendingRefresh?.refreshToken !== refreshToken) {
    const result = renewSession(refreshToken).finally(() => (pendingRefresh = null));
    pendingRefresh = { refreshToken, result };
  }
  return pendingRefresh.result;
}

/** Runs `send` with an access token, and once more with a new token if the server answers 401. */
export async function sendWithAccessToken<Result>(
  send: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const userId = requireSession().user.id;
  try {
    return await send(await getAccessToken());
  } catch (error) {
    const isSameUser = useSessionStore.getState().session?.user.id === userId;
    if (!isUnauthorized(error) || !isSameUser) throw error;
    return send(await refreshAccessToken());
  }
}

/** Ends a session on the server, whatever the age of its access token. */
export async function revokeSession(refreshToken: string): Promise<void> {
  const url = `${getServerUrl()}/auth/logout`;
  await sendRequest(url, { method: 'POST', accessToken: (await fetchTokens(refreshToken)).access });
}

async function fetchTokens(refreshToken: string): Promise<Schemas['SessionTokens']> {
  const body = JSON.stringify({ refresh: refreshToken });
  return JSON.parse(await sendRequest(`${getServerUrl()}/auth/refresh`, { method: 'POST', body }));
}

async function renewSession(refreshToken: string): Promise<string> {
  // The user can sign out, or in as someone else, while the request is in flight.
  const isSessionCurrent = () => useSessionStore.getState().session?.refresh === refreshToken;
  try {
    const tokens = await fetchTokens(refreshToken);
    if (isSessionCurrent()) startSession(tokens);
    return tokens.access;
  } catch (error) {
    if (isUnauthorized(error) && isSessionCurrent()) endSession({ isExpired: true });
    throw error;
  }
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

function requireSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) throw new ApiError({ code: 'session_ended', status: 401 });
  return session;
}
