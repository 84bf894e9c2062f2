import { t } from 'i18next';

import { translateErrorCode } from '@/lib/i18n';

type ApiErrorOptions = { code: string; message?: string; field?: string | null; status?: number | null };

export class ApiError extends Error {
  readonly code: string;
  readonly field: string | null;
  /** Null when no response arrived. */
  readonly status: number | null;

  constructor({ code, message = code, field = null, status = null }: ApiErrorOptions) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.status = status;
  }
}

export function isNetworkError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.code === 'network_unreachable' || error.code === 'request_timeout')
  );
}

/** Whether the same request can succeed later, unchanged. */
export function isRetryableError(error: unknown): boolean {
  const status = error instanceof ApiError ? error.status : null;
  return isNetworkError(error) || (status !== null && (status >= 500 || status === 429));
}

/** Returns what to tell the user about `error`, in their language. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.errors.server_error');
  return (
    translateErrorCode(error.code) ?? t(error.field ? 'common.errors.invalid' : 'common.errors.server_error')
  );
}
