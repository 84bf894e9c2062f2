import { capturePhoto, recoverPhoto } from '@/lib/work/photo-capture';

import { PHOTO_STEP, resetOfflinePhone, restartQueue, WORK_ORDER } from './fixtures';
import { signIn } from '../support/session';

const CAMERA_FILE = { uri: 'cache/camera/seal.jpg', name: 'seal.jpg', mimeType: 'image/jpeg' };
const REQUEST = { workOrder: WORK_ORDER, step: PHOTO_STEP, note: 'Dry' };

async function startPhone(mediaPicker) {
  await resetOfflinePhone();
  const paths = new Set();
  const files = {
    importFile: async (_sourceUri, path) => paths.add(path).size,
    getUri: async (path) => (paths.has(path) ? `file:///${path}` : null),
    upload: () => Promise.reject(new Error('Offline')),
  };
  signIn(undefined, { files, mediaPicker: { requestCameraPermission: async () => true, ...mediaPicker } });
  await restartQueue();
  return { emptyCache: () => paths.forEach((path) => path.startsWith('cache/') && paths.delete(path)) };
}

afterAll(resetOfflinePhone);

test('a photo taken offline survives an emptied cache directory', async () => {
  const phone = await startPhone({ capture: async () => CAMERA_FILE });
  await capturePhoto('user-1', REQUEST);

  phone.emptyCache();

  // An item whose file is missing would be rejected.
  expect(await restartQueue()).toMatchObject([
    { status: 'pending', payload: { photoFile: { name: 'seal.jpg' } } },
  ]);
});

test('a photo reaches its step after the app was killed behind the camera', async () => {
  const { promise: cameraOpening, resolve: openCamera } = createDeferred();
  await startPhone({
    capture: () => new Promise(() => openCamera()),
    getInterruptedPick: async () => CAMERA_FILE,
  });
  void capturePhoto('user-1', REQUEST);
  await cameraOpening;

  await restartQueue();
  await recoverPhoto('user-1');

  expect(await restartQueue()).toMatchObject([
    { payload: { stepId: PHOTO_STEP.id, note: 'Dry', photoFile: { name: 'seal.jpg' } } },
  ]);
});

test('a pick that was interrupted elsewhere in the app is not taken for a step', async () => {
  await startPhone({ capture: async () => null, getInterruptedPick: async () => CAMERA_FILE });
  await capturePhoto('user-1', REQUEST);

  expect(await recoverPhoto('user-1')).toBeNull();
});

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
