import { createEncryptedStorage } from '@/lib/encrypted-storage';
import type { LocalMedia } from '@/lib/files/local-media';
import { pickMedia, recoverInterruptedPick } from '@/lib/files/picking';

import { recordResult, type WorkOrderIdentity } from './actions';
import type { Step } from './queries';

export type PhotoRequest = { workOrder: WorkOrderIdentity; step: Step; note: string };

const RECORD_ID = 'current';

function openRequestStorage(accountId: string) {
  return createEncryptedStorage<PhotoRequest>('photo-request', accountId);
}

async function finishRequest(
  accountId: string,
  { workOrder, step, note }: PhotoRequest,
  photo: LocalMedia | null,
) {
  if (photo) await recordResult(workOrder, step, { note, photoId: photo.id, photoFile: photo });
  await openRequestStorage(accountId).remove(RECORD_ID);
}

/** Opens the camera and records its photo as the step's result. Resolves to false if the user cancels. */
export async function capturePhoto(accountId: string, request: PhotoRequest): Promise<boolean> {
  // Android may end the app while the camera is open, and the photo then arrives with no context.
  await openRequestStorage(accountId).write(RECORD_ID, request);
  const photo = await pickMedia('camera');
  await finishRequest(accountId, request, photo);
  return photo !== null;
}

/** Finishes a `capturePhoto` that the app did not survive, and returns its request if there is a photo. */
export async function recoverPhoto(accountId: string): Promise<PhotoRequest | null> {
  const request = await openRequestStorage(accountId).read(RECORD_ID);
  if (!request) return null;
  const photo = await recoverInterruptedPick();
  await finishRequest(accountId, request, photo);
  return photo && request;
}
