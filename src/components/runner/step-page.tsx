import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { InlineMedia } from '@/components/media/inline-media';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { FollowUpAction } from '@/components/work/follow-up-action';
import { useDateFormat } from '@/hooks/use-date-format';
import { useStepForm, type StepForm } from '@/hooks/work/use-step-form';
import type { Step } from '@/lib/work/queries';
import { formatResultValue, splitStepText } from '@/lib/work/steps';

import { CheckInput } from './check-input';
import { Keypad } from './keypad';
import { NoteChip } from './note-chip';
import { RunnerFrame, type RunnerPageProps } from './runner-frame';
import { SignaturePad } from './signature';
import { AttachmentChips, InlineAttachments } from './step-attachments';

type StepFormProps = { step: Step; form: StepForm };

export function StepPage({
  step,
  onOpenAr,
  ...pageProps
}: RunnerPageProps & { step: Step; onOpenAr: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const { view, pageIndex, onOpenPage } = pageProps;
  const openNextPage = () => onOpenPage(pageIndex + 1);
  const form = useStepForm(view, step, openNextPage);
  const { entry } = form;
  const { heading, details } = splitStepText(step.text);

  const footer = (
    <>
      {pageIndex > 0 && (
        <Touchable
          aria-label={t('work.runner.previous')}
          onPress={() => onOpenPage(pageIndex - 1)}
          className="min-h-14 w-16 items-center justify-center rounded-card bg-fill"
        >
          <Icon name="back" />
        </Touchable>
      )}
      {!step.required && !entry && (
        <Button variant="secondary" label={t('work.runner.skip')} onPress={openNextPage} />
      )}
      {form.needsSaving ? (
        <SaveButton step={step} form={form} />
      ) : (
        <Button className="flex-1" label={t('work.runner.next')} onPress={openNextPage} />
      )}
    </>
  );

  return (
    <RunnerFrame {...pageProps} footer={footer}>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {heading}
        </Text>
        {details ? <Text color="muted">{details}</Text> : null}
      </View>
      <ChipRow>
        {step.anchor && <Chip icon="arView" label={t('hmi.step.show')} onPress={onOpenAr} />}
        <AttachmentChips step={step} linksOnly={step.type === 'instruction'} />
        {step.type === 'photo' && entry && (
          <Chip icon="camera" label={t('work.runner.retakePhoto')} onPress={form.takePhoto} />
        )}
        <NoteChip note={form.note} onChange={form.setNote} />
      </ChipRow>
      {form.note ? <Notice icon="edit" text={form.note} /> : null}
      <StepInput step={step} form={form} />
      {entry && (
        <Notice
          tone="success"
          icon="checkCircle"
          text={t('work.runner.doneBy', {
            name: entry.recorded_by.display_name,
            time: formatTimestamp(entry.recorded_at),
          })}
        />
      )}
      {entry?.out_of_range && <FollowUpAction workOrder={view.workOrder} step={step} entry={entry} />}
    </RunnerFrame>
  );
}

/** One line however many chips there are, so that the keypad stays on screen. */
function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5 -my-1 grow-0">
      <View className="flex-row gap-2 px-5 py-1">{children}</View>
    </ScrollView>
  );
}

export function StepInput({ step, form }: StepFormProps): ReactNode {
  const { t } = useTranslation();
  if (step.type === 'instruction') return <InlineAttachments step={step} />;
  if (step.is_numeric) return <Keypad step={step} text={form.value} onPressKey={form.pressKey} />;
  if (step.type === 'check') return <CheckInput value={form.value} onChange={form.setValue} />;
  if (step.type === 'signature') {
    return (
      <>
        <SignaturePad value={form.signature} onChange={form.setSignature} />
        <TextField
          label={t('verification.signature.name')}
          autoCorrect={false}
          maxLength={500}
          value={form.value}
          onChange={form.setValue}
        />
      </>
    );
  }
  if (step.type === 'data') {
    return (
      <TextField
        label={t('work.runner.value')}
        autoCorrect={false}
        maxLength={500}
        value={form.value}
        onChange={form.setValue}
      />
    );
  }

  const photo = form.entry?.photo ?? form.entry?.photoFile;
  if (photo) return <InlineMedia media={photo} className="h-80" />;
  return (
    <Touchable
      onPress={form.takePhoto}
      disabled={form.isBusy}
      className="h-80 items-center justify-center gap-3 rounded-card border-2 border-dashed border-border bg-card"
    >
      <Icon name="camera" size={44} color="muted" />
      <Text color="muted">{t('work.runner.noPhoto')}</Text>
    </Touchable>
  );
}

export function SaveButton({ step, form }: StepFormProps): ReactNode {
  const { t } = useTranslation();
  const buttonProps = { className: 'flex-1', isLoading: form.isBusy };

  if (step.type === 'photo' && !form.entry) {
    return (
      <Button {...buttonProps} icon="camera" label={t('work.runner.takePhoto')} onPress={form.takePhoto} />
    );
  }
  const getLabel = () => {
    if (step.type === 'signature')
      return t(form.canSave ? 'verification.signature.save' : 'verification.signature.missing');
    if (!form.canSave)
      return t(step.type === 'check' ? 'verification.check.choose' : 'work.runner.enterValue');
    return step.is_numeric || step.type === 'check'
      ? t('work.runner.saveValue', { value: formatResultValue(form.value, step) })
      : t('work.runner.markDone');
  };
  return (
    <Button
      {...buttonProps}
      icon={form.canSave ? 'check' : undefined}
      isDisabled={!form.canSave}
      label={getLabel()}
      onPress={form.save}
    />
  );
}
