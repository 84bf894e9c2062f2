import { ApiError } from './errors';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;
/** A large body, such as a site scan, extends the timeout by the time it takes to send at this rate. */
const MIN_UPLOAD_BYTES_PER_SECOND = 25_000;

type RequestOptions = { method?: string; body?: string; accessToken?: string };

/** Sends one JSON request and returns the body. Throws `ApiError` unless the status is 2xx. */
export async function sendRequest(url: string, options: RequestOptions = {}): Promise<string> {
  const { status, text } = await fetchWithTimeout(url, options);
  if (status < 200 || status >= 300) throw parseErrorResponse(status, text);
  return text;
}

export function parseErrorResponse(status: number, text: string): ApiError {
  try {
    const { code, message, field } = JSON.parse(text) as Schemas['Error'];
    return new ApiError({ code: code || 'server_error', message, field, status });
  } catch {
    // A proxy in front of the server answers with its own page.
    return new ApiError({ code: 'server_error', message: `Status ${status} has no error body.`, status });
  }
}

async function fetchWithTimeout(url: string, { method = 'GET', body, accessToken }: RequestOptions) {
  const controller = new AbortController();
  const uploadSeconds = Math.floor((body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_SECOND);
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS + uploadSeconds * 1000);
  const headers: Record<string, string> = {};
  if (body) headers['Content-Type'] = 'application/json';
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
  try {
    const response = await fetch(url, {
      method,
      headers,
      body: body || undefined,
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    const code = controller.signal.aborted ? 'request_timeout' : 'network_unreachable';
    throw new ApiError({ code, message: `${method} failed: ${String(error)}` });
  } finally {
    clearTimeout(timer);
  }
}
