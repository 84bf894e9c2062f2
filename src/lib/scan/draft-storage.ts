import type { FilePath } from '@/services/files';
import { getServices } from '@/services/registry';

import type { ScanDraft } from './scan';

/** An account has one draft for a new site, and one for each site that it rescans. */
export type DraftKey = { userId: string; siteId: string | undefined };

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in order, so that a slow write cannot bring back a draft that was deleted after it. */
function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

function getDraftPath({ userId, siteId = 'new' }: DraftKey): FilePath {
  return `document/scans/${userId}/${siteId}.json`;
}

export async function readDraft(key: DraftKey): Promise<ScanDraft | null> {
  const text = await runInOrder(() => getServices().files.readText(getDraftPath(key)));
  return JSON.parse(text ?? 'null') as ScanDraft | null;
}

export function writeDraft(key: DraftKey, draft: ScanDraft): Promise<void> {
  return runInOrder(() => getServices().files.writeText(getDraftPath(key), JSON.stringify(draft)));
}

export function deleteDraft(key: DraftKey): Promise<void> {
  return runInOrder(() => getServices().files.remove(getDraftPath(key)));
}
