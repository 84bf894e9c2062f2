import { ApiError } from './api/errors';

/** Turns an address as a user types it into an origin with an optional path prefix. */
export function parseServerUrl(text: string, { isHttpAllowed }: { isHttpAllowed: boolean }): string {
  const address = text.trim();
  const url = parseUrl(address.includes('://') ? address : `https://${address}`);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username) {
    throw new ApiError({ code: 'server_url_invalid', field: 'address' });
  }
  if (url.protocol === 'http:' && !isHttpAllowed) {
    throw new ApiError({ code: 'server_url_insecure', field: 'address' });
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
