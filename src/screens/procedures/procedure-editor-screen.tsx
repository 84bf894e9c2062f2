import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { ConflictNotice } from '@/components/procedures/conflict-notice';
import { StepDraftCard } from '@/components/procedures/step-draft-card';
import { Button } from '@/components/ui/button';
import { SubmitButton } from '@/components/ui/form-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { FormSkeleton } from '@/components/ui/skeleton';
import { SwitchField } from '@/components/ui/switch-field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useDraft, type Draft } from '@/hooks/use-draft';
import { useNewId } from '@/hooks/use-new-id';
import { useProcedure, useSaveProcedure } from '@/hooks/work/use-procedures';
import type { Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/toast';
import {
  createDraft,
  createEmptyStep,
  describeIssue,
  MAX_STEP_COUNT,
  parseDraft,
  type ProcedureDraft,
  type StepDraft,
} from '@/lib/work/procedure-draft';
import { confirmAction } from '@/stores/confirmation-store';

/** `procedureId` edits a procedure, `copiedId` starts a new one from a copy, and neither starts an empty one. */
type EditorParams = { procedureId?: string; copiedId?: string };

export function ProcedureEditorScreen({ route }: StaticScreenProps<EditorParams>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { procedureId, copiedId } = route.params ?? {};
  const newId = useNewId();
  const query = useProcedure(procedureId ?? copiedId);
  const draftName = `procedure.${procedureId ?? `new.${copiedId ?? 'empty'}`}`;
  const storedDraft = useDraft<ProcedureDraft>(draftName);
  const title = t(procedureId ? 'procedures.editProcedure' : 'procedures.newProcedure');

  const getInitialDraft = (): ProcedureDraft | undefined => {
    const identity = { id: newId, baseVersion: null };
    if (!procedureId && !copiedId) return { ...identity, title: '', is_training: false, steps: [] };
    if (!query.data) return undefined;
    const draft = createDraft(query.data);
    return procedureId
      ? draft
      : { ...draft, ...identity, title: t('procedures.copyTitle', { title: draft.title }) };
  };
  const initialDraft = getInitialDraft();
  const data = storedDraft.isLoaded ? (storedDraft.value ?? initialDraft) : undefined;

  // Opening a step stores the draft. If nothing changed, there is nothing to restore next time.
  const isUnchanged = JSON.stringify(storedDraft.value) === JSON.stringify(initialDraft);
  const dropUnchangedDraft = useEffectEvent(() => isUnchanged && storedDraft.save(null));
  useEffect(() => navigation.addListener('beforeRemove', () => dropUnchangedDraft()), [navigation]);

  return (
    <QueryScreen
      title={title}
      query={{ data, error: query.error, refetch: query.refetch }}
      skeleton={<FormSkeleton />}
    >
      {(draft) => (
        <ProcedureForm
          title={title}
          draft={draft}
          draftName={draftName}
          storedDraft={storedDraft}
          latest={procedureId ? query.data : undefined}
        />
      )}
    </QueryScreen>
  );
}

type ProcedureFormProps = {
  title: string;
  draft: ProcedureDraft;
  draftName: string;
  storedDraft: Draft<ProcedureDraft>;
  /** The server's current version of the edited procedure. */
  latest: Schemas['Procedure'] | undefined;
};

function ProcedureForm({ title, draft, draftName, storedDraft, latest }: ProcedureFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveProcedure = useSaveProcedure();
  const [showsErrors, setShowsErrors] = useState(false);
  const [isRestored, setIsRestored] = useState(storedDraft.value !== null);
  const parseResult = parseDraft(draft);
  const getFieldError = (name: string) => (showsErrors ? describeIssue(parseResult, name) : undefined);
  const hasConflict =
    latest !== undefined && latest.version > (draft.baseVersion ?? 0) && !saveProcedure.isPending;

  const changeDraft = (changes: Partial<ProcedureDraft>) => {
    saveProcedure.reset();
    storedDraft.save({ ...draft, ...changes });
  };
  const openStep = (step: StepDraft, steps = draft.steps) => {
    changeDraft({ steps });
    navigation.navigate('StepEditor', { draftName, stepKey: step.key });
  };
  const addStep = () => {
    const step = createEmptyStep();
    openStep(step, [...draft.steps, step]);
  };
  const discardEdits = async () => {
    const isConfirmed = await confirmAction({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    saveProcedure.reset();
    storedDraft.save(null);
    setIsRestored(false);
  };
  const finishEditing = () => {
    navigation.goBack();
    storedDraft.save(null);
  };
  const submit = () => {
    setShowsErrors(true);
    if (!parseResult.success) return showToast({ title: t('procedures.fixErrors'), isError: true });
    saveProcedure.mutate({ ...draft, content: parseResult.data }, { onSuccess: finishEditing });
  };

  const header = (
    <View className="gap-3 pb-3">
      {isRestored && <Notice icon="history" text={t('procedures.restored')} />}
      <TextField
        label={t('procedures.title')}
        placeholder={t('procedures.titlePlaceholder')}
        value={draft.title}
        error={getFieldError('title')}
        onChange={(text) => changeDraft({ title: text })}
      />
      <SwitchField
        label={t('procedures.isTraining')}
        hint={t('procedures.isTrainingHint')}
        value={draft.is_training}
        onChange={(is_training) => changeDraft({ is_training })}
      />
      <Text role="heading" variant="heading">
        {t('work.steps')}
      </Text>
      {draft.steps.length === 0 && (
        <Text color={showsErrors ? 'error' : 'muted'}>{t('procedures.errors.step_required')}</Text>
      )}
    </View>
  );
  const footer = hasConflict ? (
    <View className="flex-1">
      <ConflictNotice
        procedure={latest}
        onDiscard={discardEdits}
        onKeep={() => changeDraft({ baseVersion: latest.version })}
      />
    </View>
  ) : (
    <SubmitButton
      form={{
        submit,
        isSubmitting: saveProcedure.isPending,
        hasUnsavedChanges: false,
        formError: saveProcedure.error,
      }}
      label={
        draft.baseVersion === null
          ? t('procedures.save')
          : t('procedures.saveVersion', { version: draft.baseVersion + 1 })
      }
    />
  );

  return (
    <Screen
      title={title}
      footer={footer}
      actions={
        storedDraft.value && (
          <IconButton icon="delete" label={t('procedures.discardEdits')} onPress={discardEdits} />
        )
      }
    >
      <StepList
        steps={draft.steps}
        header={header}
        showsErrors={showsErrors}
        onChange={(steps) => changeDraft({ steps })}
        onOpenStep={openStep}
        onAddStep={addStep}
      />
    </Screen>
  );
}

type StepListProps = {
  steps: StepDraft[];
  header: ReactElement;
  showsErrors: boolean;
  onChange: (steps: StepDraft[]) => void;
  onOpenStep: (step: StepDraft) => void;
  onAddStep: () => void;
};

function StepList({ steps, header, showsErrors, onChange, onOpenStep, onAddStep }: StepListProps) {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const moveStep = (fromIndex: number, toIndex: number) => onChange(reorderItems(steps, fromIndex, toIndex));

  return (
    <ReorderableList
      data={steps}
      keyExtractor={(step) => step.key}
      onReorder={({ from, to }) => moveStep(from, to)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Button
          variant="secondary"
          icon="add"
          label={t('procedures.addStep')}
          isDisabled={steps.length >= MAX_STEP_COUNT}
          onPress={onAddStep}
        />
      }
      renderItem={({ item, index }) => (
        <StepDraftCard
          step={item}
          index={index}
          isLast={index === steps.length - 1}
          showsErrors={showsErrors}
          onOpen={() => onOpenStep(item)}
          onMove={(toIndex) => moveStep(index, toIndex)}
        />
      )}
    />
  );
}
