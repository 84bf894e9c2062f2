import createClient, { type Client } from 'openapi-fetch';

import { getServerUrl } from '@/stores/preferences-store';
import { useSessionStore } from '@/stores/session-store';

import { sendWithAccessToken } from './access-token';
import type { paths } from './schema';
import { sendRequest } from './transport';

/** Makes one typed call and returns its data, or throws `ApiError`: `callApi((api) => api.GET('/home'))`. */
export async function callApi<Data>(call: (api: Client<paths>) => Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call(createClient<paths>({ baseUrl: getServerUrl() ?? '', fetch: fetchAsUser }));
  return data as Data;
}

async function fetchAsUser(request: Request): Promise<Response> {
  const options = { method: request.method, body: await request.text() };
  const text = useSessionStore.getState().session
    ? await sendWithAccessToken((accessToken) => sendRequest(request.url, { ...options, accessToken }))
    : await sendRequest(request.url, options);
  return text ? new Response(text) : new Response(null, { status: 204 });
}
