import { create } from 'zustand';

/** From 0 to 1, by the id of each file that a queued message is uploading or has uploaded. */
export const useMessageUploadStore = create<Record<string, number | undefined>>(() => ({}));
