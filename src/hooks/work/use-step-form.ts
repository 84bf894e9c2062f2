import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useDraft } from '@/hooks/use-draft';
import { parseDecimal } from '@/lib/numbers';
import { recordResult } from '@/lib/work/actions';
import { applyKey, type KeypadKey } from '@/lib/work/keypad';
import { capturePhoto } from '@/lib/work/photo-capture';
import type { Step } from '@/lib/work/queries';
import type { StepEntry } from '@/lib/work/queued-changes';
import { describeRange, formatReading, isOutOfRange } from '@/lib/work/steps';
import { confirmAction } from '@/stores/confirmation-store';

import type { WorkOrderView } from './use-work-orders';

export type StepForm = {
  /** The result that counts so far. */
  entry: StepEntry | undefined;
  value: string;
  note: string;
  signature: string;
  setValue: (value: string) => void;
  setNote: (note: string) => void;
  setSignature: (signature: string) => void;
  pressKey: (key: KeypadKey) => void;
  /** The input differs from `entry`, or there is none. */
  needsSaving: boolean;
  canSave: boolean;
  isBusy: boolean;
  save: () => void;
  takePhoto: () => void;
};

/** The input of one step. Until it is saved as a result, it is kept as a draft. */
export function useStepForm(
  { workOrder, entries }: WorkOrderView,
  step: Step,
  onSaved: () => void,
): StepForm {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const draft = useDraft<{ value?: string; note?: string; signature?: string }>(
    `step.${workOrder.id}.${step.id}`,
  );
  const entry = entries.findLast((candidate) => candidate.step_id === step.id);
  const value = draft.value?.value ?? entry?.value ?? (step.type === 'signature' ? user.display_name : '');
  const signature = draft.value?.signature ?? entry?.signature ?? '';
  const note = draft.value?.note ?? entry?.note ?? '';
  const number = step.is_numeric ? parseDecimal(value) : null;
  const hasValue = step.is_numeric ? number !== null : value.trim() !== '';
  const setValue = (newValue: string) => draft.save({ ...draft.value, value: newValue });

  const finishStep = () => {
    draft.save(null);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  };
  const saveResult = useMutation({
    mutationFn: () =>
      recordResult(workOrder, step, {
        value: value.trim() || null,
        note,
        signature,
        photoId: entry?.photo_id,
      }),
    onSuccess: () => {
      finishStep();
      onSaved();
    },
  });
  const takePhoto = useMutation({
    mutationFn: () => {
      const { id, reference, title } = workOrder;
      return capturePhoto(user.id, { workOrder: { id, reference, title }, step, note });
    },
    onSuccess: (isTaken) => isTaken && finishStep(),
  });

  const confirmReading = () => {
    const reading = formatReading(value, step.unit);
    return confirmAction({
      title: t('work.runner.outOfRangeTitle', { value: reading }),
      body: t('work.runner.outOfRangeBody', { range: describeRange(step) }),
      confirmLabel: t('work.runner.confirmValue', { value: reading }),
    });
  };

  return {
    entry,
    value,
    note,
    signature,
    setValue,
    setSignature: (newSignature) => draft.save({ ...draft.value, signature: newSignature }),
    setNote: (newNote) => draft.save({ ...draft.value, note: newNote }),
    // The first digit replaces a saved reading; the sign and backspace edit it.
    pressKey: (key) =>
      setValue(applyKey(key === 'sign' || key === 'backspace' ? value : (draft.value?.value ?? ''), key)),
    needsSaving:
      !entry || value !== (entry.value ?? '') || note.trim() !== entry.note || signature !== entry.signature,
    canSave: {
      instruction: true,
      data: hasValue,
      photo: entry !== undefined,
      check: hasValue,
      signature: hasValue && signature !== '',
    }[step.type],
    isBusy: saveResult.isPending || takePhoto.isPending,
    save: async () => {
      const needsConfirmation = number !== null && isOutOfRange(number, step);
      if (!needsConfirmation || (await confirmReading())) saveResult.mutate();
    },
    takePhoto: () => takePhoto.mutate(),
  };
}
