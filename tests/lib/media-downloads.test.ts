import { storeLocalMedia } from '@/lib/files/local-media';
import {
  deleteDownloads,
  ensureStoredCopy,
  findStoredCopy,
  syncOfflineMedia,
} from '@/lib/files/media-downloads';
import { sanitizeFileName } from '@/lib/files/paths';
import { startSession } from '@/stores/session-store';

import { createMemoryFiles } from '../support/memory-files';
import { signIn, TOKENS } from '../support/session';

const MANUAL = { id: 'manual', name: 'Manual.pdf', url: '/media/manual/content?token=a' };
const DRAWING = { id: 'drawing', name: 'Drawing.pdf', url: '/media/drawing/content?token=b' };

let files;

beforeEach(() => {
  files = createMemoryFiles();
  signIn(undefined, { files });
});

test('a file that was downloaded ahead opens with no further request', async () => {
  await syncOfflineMedia('work', [MANUAL]);

  const { path } = await ensureStoredCopy({ ...MANUAL, url: '/expired' });

  expect([path, files.download.mock.calls.length]).toEqual([
    'document/user-1/offline/work/manual/Manual.pdf',
    1,
  ]);
});

test('a sync deletes only what its own collection no longer lists', async () => {
  await syncOfflineMedia('work', [MANUAL]);
  await syncOfflineMedia('sites', [DRAWING]);

  await syncOfflineMedia('work', []);

  expect([...files.contents.keys()]).toEqual(['document/user-1/offline/sites/drawing/Drawing.pdf']);
});

test('one failed download stops no other', async () => {
  files.download.mockResolvedValueOnce({ status: 404 });

  await expect(syncOfflineMedia('work', [MANUAL, DRAWING])).rejects.toMatchObject({ code: 'not_found' });

  expect(await findStoredCopy(DRAWING)).not.toBeNull();
});

test('another account on the phone finds no copy', async () => {
  await syncOfflineMedia('work', [MANUAL]);

  startSession({ ...TOKENS, user: { ...TOKENS.user, id: 'user-2' } });

  expect(await findStoredCopy(MANUAL)).toBeNull();
});

test('signing out deletes downloads and keeps unsent photos', async () => {
  await syncOfflineMedia('work', [MANUAL]);
  await ensureStoredCopy(DRAWING);
  const photo = await storeLocalMedia(
    { uri: 'file:///1.jpeg', name: '1.jpeg', mimeType: 'image/jpeg' },
    'image',
  );

  await deleteDownloads();

  expect([...files.contents.keys()]).toEqual([photo.path]);
});

test.each([
  ['../../session.pdf', '_.._session.pdf'],
  ['P&ID #4 100%.pdf', 'P&ID _4 100_.pdf'],
  ['..', 'file'],
  [`${'م'.repeat(200)}.pdf`, `${'م'.repeat(56)}.pdf`],
])('the file name %s stays inside its directory', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});
