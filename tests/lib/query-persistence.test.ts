import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createPersistOptions } from '@/lib/query-persistence';
import { endSession } from '@/stores/session-store';

import { createMemoryFiles } from '../support/memory-files';
import { signIn, TOKENS } from '../support/session';

const QUERY_KEY = ['work-orders', 'order-1'];

let files;

beforeEach(() => {
  files = createMemoryFiles();
  signIn(undefined, { files });
});

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, meta: { isPersisted: true } } } });
}

function saveQuery(data, updatedAt = Date.now()) {
  const queryClient = createClient();
  queryClient.setQueryData(QUERY_KEY, data, { updatedAt });
  return persistQueryClientSave({ queryClient, ...createPersistOptions(TOKENS.user.id) });
}

async function restoreQuery() {
  const queryClient = createClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(TOKENS.user.id) });
  return queryClient.getQueryData(QUERY_KEY);
}

test('the cache is restored from a file', async () => {
  await saveQuery('Inspect the pump');

  expect([await restoreQuery(), files.contents.size]).toEqual(['Inspect the pump', 1]);
});

test('an unobserved query older than 30 days is not kept', async () => {
  await saveQuery('Inspect the pump', Date.now() - 31 * 24 * 3_600_000);

  expect(await restoreQuery()).toBeUndefined();
});

test('a write that finishes after sign-out leaves no file', async () => {
  files.writeText = async (path, text) => {
    endSession({ isExpired: false });
    files.contents.set(path, text);
  };

  await saveQuery('Inspect the pump');

  expect(files.contents.size).toBe(0);
});
