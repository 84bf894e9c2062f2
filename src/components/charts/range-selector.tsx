import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/use-date-format';
import { DAY_MS, HOUR_MS, resolveRange, type Interval, type TimeRange } from '@/lib/time-range';

const CUSTOM = 0;
const CHOICES = [
  ['hour', HOUR_MS],
  ['day', DAY_MS],
  ['week', 7 * DAY_MS],
  ['month', 30 * DAY_MS],
  ['custom', CUSTOM],
] as const;

type RangeSelectorProps = { range: TimeRange; onChange: (range: TimeRange) => void };

export function RangeSelector({ range, onChange }: RangeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = CHOICES.map(([name, value]) => ({ value, label: t(`tags.ranges.${name}`) }));

  return (
    <>
      <SegmentedControl
        options={options}
        value={typeof range === 'number' ? range : CUSTOM}
        onChange={(value) => (value === CUSTOM ? setIsSheetOpen(true) : onChange(value))}
      />
      {typeof range !== 'number' && (
        <Text variant="caption" color="muted" isCentered>
          {t('tags.customRange.summary', {
            start: formatTimestamp(range.startTime),
            end: formatTimestamp(range.endTime),
          })}
        </Text>
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('tags.customRange.title')}>
        <IntervalForm
          initialRange={range}
          onSubmit={(interval) => {
            onChange(interval);
            setIsSheetOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

type IntervalFormProps = { initialRange: TimeRange; onSubmit: (interval: Interval) => void };

function IntervalForm({ initialRange, onSubmit }: IntervalFormProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => resolveRange(initialRange));
  // The pickers show minutes, so the seconds that they hide must not count.
  const [startDate, endDate] = [startOfMinute(draft.startTime), startOfMinute(draft.endTime)];
  const isValid = startDate < endDate;

  return (
    <>
      <DateTimeField
        label={t('tags.customRange.start')}
        value={startDate.toISOString()}
        onChange={(value) => setDraft({ ...draft, startTime: Date.parse(value) })}
      />
      <DateTimeField
        label={t('tags.customRange.end')}
        value={endDate.toISOString()}
        error={isValid ? undefined : t('tags.customRange.reversed')}
        onChange={(value) => setDraft({ ...draft, endTime: Date.parse(value) })}
      />
      <Button
        label={t('tags.customRange.apply')}
        isDisabled={!isValid}
        onPress={() => onSubmit({ startTime: startDate.getTime(), endTime: endDate.getTime() })}
      />
    </>
  );
}
