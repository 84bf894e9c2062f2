import { sendWithAccessToken } from '@/lib/api/access-token';
import { ApiError } from '@/lib/api/errors';
import { parseErrorResponse } from '@/lib/api/transport';
import type { FilePath, TransferOptions } from '@/services/files';
import { getServices } from '@/services/registry';
import { getServerUrl } from '@/stores/preferences-store';

/** A large file takes minutes, so the timeout counts from the last progress, not from the start. */
export const STALL_TIMEOUT_MS = 30_000;

export type TransferControls = Omit<TransferOptions, 'headers'>;

const DOWNLOAD_ERROR_CODES: Record<number, string> = { 403: 'link_expired', 404: 'not_found' };

/** The server sends a path instead of a URL in socket events. */
export function resolveServerUrl(urlOrPath: string): string {
  return urlOrPath.startsWith('/') ? `${getServerUrl()}${urlOrPath}` : urlOrPath;
}

export function isCancellation(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'transfer_cancelled';
}

/** Posts a stored file and `fields` to `apiPath` as the signed-in user, and returns the parsed response. */
export async function uploadFile<Result>(
  apiPath: string,
  { path, mimeType }: { path: FilePath; mimeType: string },
  fields: Record<string, string>,
  controls: TransferControls = {},
): Promise<Result> {
  const { files } = getServices();
  if (!(await files.getUri(path))) throw new ApiError({ code: 'local_file_missing' });
  return sendWithAccessToken(async (accessToken) => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const { status, body } = await runTransfer(controls, (options) =>
      files.upload(resolveServerUrl(apiPath), path, { ...options, headers, mimeType, fields }),
    );
    // A proxy's own 413 has no error body.
    if (status === 413) throw new ApiError({ code: 'file_too_large', field: 'file', status });
    if (status >= 300) throw parseErrorResponse(status, body);
    return JSON.parse(body) as Result;
  });
}

export async function downloadFile(
  url: string,
  path: FilePath,
  options: TransferOptions = {},
): Promise<void> {
  const { status } = await runTransfer(options, (controls) =>
    getServices().files.download(resolveServerUrl(url), path, { ...options, ...controls }),
  );
  if (status >= 300) throw new ApiError({ code: DOWNLOAD_ERROR_CODES[status] ?? 'server_error', status });
}

/** Downloads `apiPath`, with its query string, as the signed-in user. */
export function downloadApiFile(apiPath: string, path: FilePath): Promise<void> {
  return sendWithAccessToken((accessToken) =>
    downloadFile(apiPath, path, { headers: { Authorization: `Bearer ${accessToken}` } }),
  );
}

async function runTransfer<Result>(
  { onProgress, signal }: TransferControls,
  transfer: (controls: TransferControls) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  const recordProgress = (fraction: number) => {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    onProgress?.(fraction);
  };
  signal?.addEventListener('abort', abortTransfer);
  try {
    if (signal?.aborted) throw new Error('signal was aborted before the transfer started.');
    return await transfer({ signal: controller.signal, onProgress: recordProgress });
  } catch (error) {
    const networkCode = controller.signal.aborted ? 'request_timeout' : 'network_unreachable';
    throw new ApiError({
      code: signal?.aborted ? 'transfer_cancelled' : networkCode,
      message: String(error),
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
