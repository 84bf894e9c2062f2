import type { FilePath } from '@/services/files';
import { getAccountId, useSessionStore } from '@/stores/session-store';

// 60 characters stay within the 255 bytes that a file name may have.
const MAX_NAME_LENGTH = 60;

/** Each account has its own directories, because a shift can share one phone. */
export function getAccountPath(root: 'document' | 'cache', ...names: string[]): FilePath {
  return `${root}/${[getAccountId(useSessionStore.getState()), ...names].join('/')}`;
}

/** Makes a user's file name safe as the last part of a path. Shortening keeps the extension. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[\u0000-\u001f/\\:*?"<>|#%[\]^{}`]/g, '_');
  return [...safeName].slice(-MAX_NAME_LENGTH).join('').replace(/^\.+/, '') || 'file';
}
