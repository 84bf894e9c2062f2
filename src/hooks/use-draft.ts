import { t } from 'i18next';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useCurrentUser } from '@/hooks/session/use-current-user';
import { createEncryptedStorage, type RecordStorage } from '@/lib/encrypted-storage';
import { showToast } from '@/lib/toast';

export type Draft<Value> = {
  isLoaded: boolean;
  value: Value | null;
  /** Null deletes the draft. */
  save: (value: Value | null) => void;
  /** Changes the draft as it is at the time of the call, if there is one. */
  update: (getNewValue: (current: Value) => Value) => void;
};

// By account id and name. An absent key has not been read from storage yet.
const useDraftStore = create<Record<string, unknown>>(() => ({}));
const storageByAccount = new Map<string, RecordStorage<unknown>>();

function getStorage(accountId: string): RecordStorage<unknown> {
  const storage = storageByAccount.get(accountId) ?? createEncryptedStorage('drafts', accountId);
  storageByAccount.set(accountId, storage);
  return storage;
}

function getCachedDraft<Value>(key: string) {
  return useDraftStore.getState()[key] as Value | null | undefined;
}

function reportStorageFailure(): null {
  showToast({ title: t('sync.errors.storage_failed'), isError: true });
  return null;
}

/** Unsaved input that survives a restart. Screens that use one `name` share it. */
export function useDraft<Value>(name: string): Draft<Value> {
  const accountId = useCurrentUser().id;
  const key = `${accountId}.${name}`;
  const value = useDraftStore((drafts) => drafts[key]) as Value | null | undefined;

  useEffect(() => {
    void getStorage(accountId)
      .read(name)
      .catch(reportStorageFailure)
      .then((storedValue) =>
        useDraftStore.setState((drafts) => (key in drafts ? drafts : { [key]: storedValue })),
      );
  }, [accountId, name, key]);

  const save = (newValue: Value | null) => {
    useDraftStore.setState({ [key]: newValue });
    const storage = getStorage(accountId);
    void (newValue === null ? storage.remove(name) : storage.write(name, newValue)).catch(
      reportStorageFailure,
    );
  };
  const update = (getNewValue: (current: Value) => Value) => {
    const current = getCachedDraft<Value>(key);
    if (current) save(getNewValue(current));
  };

  return { isLoaded: value !== undefined, value: value ?? null, save, update };
}
