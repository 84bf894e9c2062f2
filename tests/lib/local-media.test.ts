import Toast from 'react-native-toast-message';

import { getErrorMessage, isRetryableError } from '@/lib/api/errors';
import { MEGABYTE, storeLocalMedia, uploadLocalMedia } from '@/lib/files/local-media';
import { pickMedia, recoverInterruptedPick } from '@/lib/files/picking';
import { STALL_TIMEOUT_MS } from '@/lib/files/transfers';
import { answerConfirmation, useConfirmationStore } from '@/stores/confirmation-store';

import { createMemoryFiles } from '../support/memory-files';
import { signIn } from '../support/session';

const PHOTO = { uri: 'file:///tmp/1.jpeg', name: 'Seal.jpeg', mimeType: 'image/jpeg' };
const VIDEO = { uri: 'file:///tmp/1.mov', name: 'Leak.mov', mimeType: 'video/quicktime' };

let files;
let mediaPicker;

/** The upload ends only when it is aborted. Returns a function that reports progress. */
function mockEndlessUpload() {
  files.upload.mockImplementation(
    (_url, _path, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  return (fraction) => files.upload.mock.lastCall[2].onProgress(fraction);
}

beforeEach(() => {
  files = createMemoryFiles();
  mediaPicker = {
    requestCameraPermission: async () => true,
    capture: async () => PHOTO,
    pickFromLibrary: async () => VIDEO,
    getInterruptedPick: async () => PHOTO,
  };
  signIn(undefined, { files, mediaPicker });
});
afterEach(() => jest.useRealTimers());

test('a photo is kept outside the cache, in the directory of its account', async () => {
  const photo = await pickMedia('camera');

  expect([...files.contents]).toEqual([[`document/user-1/uploads/${photo?.id}.jpeg`, PHOTO.uri]]);
});

test('a photo that arrives after the system ended the app is recovered', async () => {
  expect(await recoverInterruptedPick()).toMatchObject({ kind: 'image', name: 'Seal.jpeg' });
});

test('a video over the limit is refused with its size and the limit', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  files.importFile.mockResolvedValue(200 * MEGABYTE + 1);

  expect(await pickMedia('library')).toBeNull();
  expect(showToast.mock.lastCall?.[0]).toMatchObject({
    text1: 'That file is too large: 201 MB',
    text2: expect.stringContaining('up to 200 MB'),
  });
});

test('a denied camera offers the settings', async () => {
  jest.useFakeTimers();
  mediaPicker.requestCameraPermission = async () => false;

  const photo = pickMedia('camera');
  await jest.advanceTimersByTimeAsync(0);

  expect(useConfirmationStore.getState().request?.confirmLabel).toBe('Open settings');
  answerConfirmation(false);
  expect(await photo).toBeNull();
});

test('an upload carries the id of the local file, so a replay creates no duplicate', async () => {
  files.upload.mockResolvedValue({ status: 201, body: '{}' });
  const photo = await storeLocalMedia(PHOTO, 'image');

  await uploadLocalMedia(photo);

  expect(files.upload.mock.lastCall[2].fields).toEqual({ id: photo.id, kind: 'image', name: 'Seal.jpeg' });
});

test('a 413 from a proxy gives the size message', async () => {
  files.upload.mockResolvedValue({ status: 413, body: '<html>Request Entity Too Large</html>' });

  const error = await uploadLocalMedia(await storeLocalMedia(VIDEO, 'video')).catch((reason) => reason);

  expect(getErrorMessage(error)).toContain('200 MB for videos');
});

test('a file that is gone from the phone is not retried', async () => {
  const photo = await storeLocalMedia(PHOTO, 'image');
  files.contents.clear();

  const error = await uploadLocalMedia(photo).catch((reason) => reason);

  expect([error.code, isRetryableError(error)]).toEqual(['local_file_missing', false]);
});

test('a slow upload times out only when its progress stops', async () => {
  jest.useFakeTimers();
  const reportProgress = mockEndlessUpload();
  const handleError = jest.fn();
  uploadLocalMedia(await storeLocalMedia(VIDEO, 'video')).catch(handleError);

  for (const fraction of [0.1, 0.2, 0.3]) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1000);
    reportProgress(fraction);
  }
  expect(handleError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'request_timeout' }));
});

test('a cancelled upload is not reported as a network failure', async () => {
  jest.useFakeTimers();
  mockEndlessUpload();
  const controller = new AbortController();
  const upload = uploadLocalMedia(await storeLocalMedia(VIDEO, 'video'), { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  await expect(upload).rejects.toMatchObject({ code: 'transfer_cancelled' });
});
