import { create } from 'zustand';

export type Confirmation = { title: string; body: string; confirmLabel: string; isDestructive?: boolean };

type ConfirmationState = { request: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null };

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

/** Asks the user in a bottom sheet, and resolves to their answer. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...confirmation, resolve } }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}
