import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { MediaViewer } from '@/components/media/media-viewer';
import { SignatureImage } from '@/components/runner/signature';
import { Menu } from '@/components/ui/menu';
import { Section } from '@/components/ui/section';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDateFormat } from '@/hooks/use-date-format';
import type { WorkOrderView } from '@/hooks/work/use-work-orders';
import type { Step, WorkOrder } from '@/lib/work/queries';
import type { StepEntry } from '@/lib/work/queued-changes';
import { formatReading, formatResultValue } from '@/lib/work/steps';

import { FollowUpAction } from './follow-up-action';
import { SensorComparison } from './sensor-comparison';
import { StepRow } from './step-row';

type StepResultsProps = {
  view: WorkOrderView;
  onOpenStep?: (index: number) => void;
  /** Marks the required steps that have no result. */
  showsMissing?: boolean;
};

/** Every step, with who recorded what and when. */
export function StepResults({ view, onOpenStep, showsMissing = false }: StepResultsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Menu>
      {view.workOrder.steps.map((step, index) => {
        const entries = view.entries.filter((entry) => entry.step_id === step.id);
        const onPress = onOpenStep && (() => onOpenStep(index));
        if (entries.length > 0)
          return (
            <ResultRow
              key={step.id}
              workOrder={view.workOrder}
              step={step}
              index={index}
              entries={entries}
              onPress={onPress}
            />
          );
        const trailing = showsMissing && step.required && (
          <StatusPill tone="error" label={t('work.runner.missingStep')} />
        );
        return <StepRow key={step.id} step={step} index={index} trailing={trailing} onPress={onPress} />;
      })}
    </Menu>
  );
}

export function LateResults({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const rows = workOrder.steps.flatMap((step, index) =>
    workOrder.results
      .filter((result) => result.late_reason && result.step_id === step.id)
      .map((result) => (
        <ResultRow
          key={result.id}
          isLate
          workOrder={workOrder}
          step={step}
          index={index}
          entries={[{ ...result, isQueued: false, photoFile: null }]}
        />
      )),
  );

  if (rows.length === 0) return null;
  return (
    <Section title={t('work.lateResults')}>
      <Text color="muted">{t('work.lateResultsBody')}</Text>
      <Menu>{rows}</Menu>
    </Section>
  );
}

type ResultRowProps = {
  workOrder: WorkOrder;
  step: Step;
  index: number;
  entries: StepEntry[];
  isLate?: boolean;
  onPress?: () => void;
};

/** The last of `entries` is the one that counts. */
function ResultRow({ workOrder, step, index, entries, isLate = false, onPress }: ResultRowProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const [entry, ...replacedEntries] = [...entries].reverse();
  if (!entry) return null;

  const describeAuthor = ({ recorded_by, recorded_at, isQueued }: StepEntry) =>
    `${isQueued ? t('work.notSynced') : recorded_by.display_name} · ${formatTimestamp(recorded_at)}`;
  const describeEntry = (other: StepEntry) =>
    [other.value && formatResultValue(other.value, step), other.note, describeAuthor(other)]
      .filter(Boolean)
      .join(' · ');
  const hasSensor = step.is_numeric && step.tag_id !== null && !entry.isQueued;
  const needsFollowUp = entry.out_of_range && !isLate;
  const text = step.is_numeric || step.type === 'check' ? null : entry.value;
  const photo = entry.photo ?? entry.photoFile;
  const reading = step.is_numeric && entry.value !== null && (
    <View className="items-end gap-0.5">
      <Text variant="strong" isNumeric>
        {formatReading(entry.value, step.unit)}
      </Text>
      {entry.out_of_range && <StatusPill tone="warning" label={t('work.outOfRange')} />}
    </View>
  );
  const outcome = step.type === 'check' && entry.value !== null && (
    <StatusPill
      tone={entry.out_of_range ? 'error' : 'success'}
      label={formatResultValue(entry.value, step)}
    />
  );

  return (
    <StepRow
      step={step}
      index={index}
      isDone={!isLate}
      caption={describeAuthor(entry)}
      trailing={reading || outcome}
      onPress={onPress}
    >
      {(text || entry.note || photo || hasSensor || needsFollowUp || replacedEntries.length > 0) && (
        <View className="items-start gap-2 pb-3 ps-11">
          {entry.signature ? <SignatureImage path={entry.signature} /> : null}
          {hasSensor && <SensorComparison step={step} entry={entry} />}
          {text ? <Text variant="strong">{text}</Text> : null}
          {photo && <ResultPhoto photo={photo} />}
          {entry.note ? <Text>{entry.note}</Text> : null}
          {needsFollowUp && <FollowUpAction workOrder={workOrder} step={step} entry={entry} />}
          {replacedEntries.map((other) => (
            <Text key={other.id} variant="caption" color="muted">
              {t('work.replacedResult', { entry: describeEntry(other) })}
            </Text>
          ))}
        </View>
      )}
    </StepRow>
  );
}

function ResultPhoto({ photo }: { photo: NonNullable<StepEntry['photo' | 'photoFile']> }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('work.runner.photo')} onPress={() => setIsOpen(true)}>
        <MediaThumbnail media={photo} className="h-20 w-28" />
      </Touchable>
      <MediaViewer items={[photo]} openId={isOpen ? photo.id : null} onClose={() => setIsOpen(false)} />
    </>
  );
}
