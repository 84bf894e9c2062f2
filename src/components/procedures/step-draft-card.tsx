import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Card, CardHeader } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { parseStep, type StepDraft } from '@/lib/work/procedure-draft';
import { describeRange, splitStepText, STEP_ICONS } from '@/lib/work/steps';

type StepDraftCardProps = {
  step: StepDraft;
  index: number;
  isLast: boolean;
  showsErrors: boolean;
  onOpen: () => void;
  onMove: (toIndex: number) => void;
};

/** A row of the editor's reorderable list. */
export function StepDraftCard({
  step,
  index,
  isLast,
  showsErrors,
  onOpen,
  onMove,
}: StepDraftCardProps): ReactNode {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const number = index + 1;
  const parsedStep = parseStep(step).data;
  const hasError = showsErrors && !parsedStep;
  const facts = [
    parsedStep && describeRange(parsedStep),
    step.attachments.length > 0 && t('procedures.attachmentCount', { count: step.attachments.length }),
    step.type === 'data' && step.tag_id && t('verification.sensor.label'),
    step.is_gate && t('verification.gate.label'),
    !step.required && t('work.optional'),
  ];

  return (
    <View className="pb-3">
      <Card className="!gap-0 !pb-1">
        <CardHeader
          leading={<IconTile icon={STEP_ICONS[step.type]} tone={hasError ? 'error' : 'neutral'} />}
          title={splitStepText(step.text).heading || t('procedures.untitledStep')}
          subtitle={facts.filter(Boolean).join(' · ')}
          trailing={<Icon name="forward" size={18} color="muted" />}
          onPress={onOpen}
        />
        {hasError && (
          <Text role="alert" variant="caption" color="error" className="pt-2">
            {t('procedures.stepIncomplete')}
          </Text>
        )}
        <View className="-me-3 flex-row items-center">
          <Text variant="caption" color="muted" className="flex-1">
            {`${t('procedures.step', { number })} · ${t(`procedures.stepTypes.${step.type}`)}`}
          </Text>
          <IconButton
            variant="plain"
            icon="up"
            label={t('procedures.moveUp', { number })}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            variant="plain"
            icon="down"
            label={t('procedures.moveDown', { number })}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          <Pressable
            role="button"
            aria-label={t('procedures.dragStep', { number })}
            onPressIn={startDrag}
            className="h-12 w-12 items-center justify-center"
          >
            <Icon name="drag" color="muted" />
          </Pressable>
        </View>
      </Card>
    </View>
  );
}
