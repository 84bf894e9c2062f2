import { sendWithAccessToken } from '@/lib/api/access-token';
import { getErrorMessage } from '@/lib/api/errors';
import { sendRequest } from '@/lib/api/transport';
import { useSessionStore } from '@/stores/session-store';

import { signIn, TOKENS } from '../support/session';

const HOME_URL = 'https://plant.example/home';
const TOKEN_INVALID = { code: 'token_invalid', message: '', field: null };

const createResponse = (status, body) => ({ status, text: async () => JSON.stringify(body) });
const fetchHome = () => sendWithAccessToken((accessToken) => sendRequest(HOME_URL, { accessToken }));

/** The server accepts only the token that `handleRefresh` returns. */
function mockServer(handleRefresh) {
  global.fetch = jest.fn(async (url, { headers }) => {
    if (url.endsWith('/auth/refresh')) return handleRefresh();
    return headers.Authorization === 'Bearer second-access'
      ? createResponse(200, 'home')
      : createResponse(401, TOKEN_INVALID);
  });
}

beforeEach(() => signIn());
afterEach(() => jest.useRealTimers());

test('requests that are refused together share one token refresh, and succeed', async () => {
  const handleRefresh = jest.fn(() => createResponse(200, { ...TOKENS, access: 'second-access' }));
  mockServer(handleRefresh);

  expect(await Promise.all([fetchHome(), fetchHome()])).toEqual(['"home"', '"home"']);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test('a refused refresh ends the session', async () => {
  mockServer(() => createResponse(401, TOKEN_INVALID));

  await expect(fetchHome()).rejects.toMatchObject({ status: 401 });
  expect(useSessionStore.getState()).toEqual({ session: null, isExpired: true });
});

test('a refresh that cannot reach the server keeps the session', async () => {
  mockServer(() => Promise.reject(new TypeError('Network request failed')));

  await expect(fetchHome()).rejects.toMatchObject({ code: 'network_unreachable' });
  expect(useSessionStore.getState().session).toMatchObject({ refresh: TOKENS.refresh });
});

test('a request times out after 15 seconds', async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(
    (_, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const handleError = jest.fn();
  sendRequest(HOME_URL).catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError.mock.calls[0][0].code).toBe('request_timeout');
});

test('a 5 MB body may take a minute to upload', async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(
    (_, { signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        setTimeout(() => resolve(createResponse(200, 'saved')), 60_000);
      }),
  );

  const result = sendRequest(HOME_URL, { method: 'POST', body: '0'.repeat(5_000_000) });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toBe('"saved"');
});

test('a throttled request tells the user to wait', async () => {
  global.fetch = jest.fn(async () => createResponse(429, { code: 'throttled', message: '', field: null }));

  expect(await sendRequest(HOME_URL).catch(getErrorMessage)).toMatch(/^Too many attempts/);
});

test('a proxy’s error page becomes a server error', async () => {
  global.fetch = jest.fn(async () => ({ status: 502, text: async () => '<h1>Bad Gateway</h1>' }));

  await expect(sendRequest(HOME_URL)).rejects.toMatchObject({ code: 'server_error', status: 502 });
});
