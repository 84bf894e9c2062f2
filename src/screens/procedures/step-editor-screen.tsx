import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepAnchorField } from '@/components/hmi/anchor-field';
import { AttachmentsField } from '@/components/procedures/attachments-field';
import { StepSensorFields } from '@/components/procedures/step-sensor-fields';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { FormSkeleton } from '@/components/ui/skeleton';
import { SwitchField } from '@/components/ui/switch-field';
import { TextField } from '@/components/ui/text-field';
import { useMediaUpload } from '@/hooks/media/use-media-upload';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useDraft } from '@/hooks/use-draft';
import {
  describeIssue,
  parseStep,
  STEP_TYPES,
  type ProcedureDraft,
  type StepDraft,
} from '@/lib/work/procedure-draft';
import { confirmAction } from '@/stores/confirmation-store';

/** Edits one step of the procedure editor's draft, in place. */
export function StepEditorScreen({
  route,
}: StaticScreenProps<{ draftName: string; stepKey: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draftName, stepKey } = route.params;
  const draft = useDraft<ProcedureDraft>(draftName);
  const index = draft.value?.steps.findIndex((step) => step.key === stepKey) ?? -1;
  const step = draft.value?.steps[index];

  const updateSteps = (update: (steps: StepDraft[]) => StepDraft[]) =>
    draft.update((current) => ({ ...current, steps: update(current.steps) }));
  const deleteStep = () => {
    navigation.goBack();
    updateSteps((steps) => steps.filter((other) => other.key !== stepKey));
  };

  if (!step) {
    return (
      <Screen title={t('work.steps')}>
        <ScrollContent>{!draft.isLoaded && <FormSkeleton />}</ScrollContent>
      </Screen>
    );
  }
  return (
    <StepForm
      title={t('procedures.step', { number: index + 1 })}
      step={step}
      onChange={(getChanges) =>
        updateSteps((steps) =>
          steps.map((other) => (other.key === stepKey ? { ...other, ...getChanges(other) } : other)),
        )
      }
      onDelete={deleteStep}
    />
  );
}

type StepFormProps = {
  title: string;
  step: StepDraft;
  /** Takes a function of the current step, because an upload finishes after other fields have changed. */
  onChange: (getChanges: (step: StepDraft) => Partial<StepDraft>) => void;
  onDelete: () => void;
};

function StepForm({ title, step, onChange, onDelete }: StepFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upload = useMediaUpload();
  const [showsErrors, setShowsErrors] = useState(false);
  const parseResult = parseStep(step);
  useDiscardConfirmation(upload.media !== null);

  const getFieldProps = <Name extends keyof StepDraft>(name: Name) => ({
    value: step[name],
    error: showsErrors ? describeIssue(parseResult, name) : undefined,
    onChange: (value: StepDraft[Name]) => onChange(() => ({ [name]: value })),
  });
  const confirmDeletion = async () => {
    const confirmation = {
      title: t('common.deleteTitle', { name: title }),
      body: t('procedures.deleteStepBody'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await confirmAction(confirmation)) onDelete();
  };
  const finishStep = () => (parseResult.success ? navigation.goBack() : setShowsErrors(true));

  return (
    <Screen
      title={title}
      actions={<IconButton icon="delete" label={t('common.delete')} onPress={confirmDeletion} />}
      footer={
        <Button
          className="flex-1"
          label={t('common.done')}
          isDisabled={upload.media !== null}
          onPress={finishStep}
        />
      }
    >
      <ScrollContent gap={16}>
        <View className="flex-row flex-wrap gap-2">
          {STEP_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`procedures.stepTypes.${type}`)}
              isSelected={type === step.type}
              onPress={() => onChange(() => ({ type }))}
            />
          ))}
        </View>
        <TextField
          kind="multiline"
          label={t('procedures.text')}
          hint={t('procedures.textHint')}
          {...getFieldProps('text')}
        />
        {step.type === 'data' && (
          <>
            <View className="flex-row gap-3">
              {(['min', 'max'] as const).map((name) => (
                <View key={name} className="flex-1">
                  <TextField kind="decimal" label={t(`procedures.${name}`)} {...getFieldProps(name)} />
                </View>
              ))}
            </View>
            <TextField
              label={t('procedures.unit')}
              hint={t('procedures.numericHint')}
              autoCapitalize="none"
              autoCorrect={false}
              {...getFieldProps('unit')}
            />
            <StepSensorFields
              tagField={getFieldProps('tag_id')}
              toleranceField={getFieldProps('tolerance')}
              unitField={getFieldProps('unit')}
            />
          </>
        )}
        <SwitchField
          label={t('procedures.required')}
          hint={t('procedures.requiredHint')}
          value={step.required}
          onChange={(required) => onChange(({ is_gate }) => ({ required, is_gate: is_gate && required }))}
        />
        <SwitchField
          label={t('verification.gate.label')}
          hint={t('verification.gate.hint')}
          value={step.is_gate}
          onChange={(is_gate) => onChange(({ required }) => ({ is_gate, required: required || is_gate }))}
        />
        <StepAnchorField text={step.text} {...getFieldProps('anchor')} />
        <AttachmentsField
          attachments={step.attachments}
          upload={upload}
          onAdd={(attachment) =>
            onChange(({ attachments }) => ({ attachments: [...attachments, attachment] }))
          }
          onRemove={(removedIndex) =>
            onChange(({ attachments }) => ({
              attachments: attachments.filter((_, index) => index !== removedIndex),
            }))
          }
        />
      </ScrollContent>
    </Screen>
  );
}
