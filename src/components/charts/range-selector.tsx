import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/use-date-format';
import { DAY_MS, HOUR_MS, type TimeRange } from '@/lib/time-range';

const PRESETS = [
  ['hour', HOUR_MS],
  ['day', DAY_MS],
  ['week', 7 * DAY_MS],
  ['month', 30 * DAY_MS],
] as const;
const CUSTOM = 0;

type RangeSelectorProps = { range: TimeRange; onChange: (range: TimeRange) => void };

export function RangeSelector({ range, onChange }: RangeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const options = PRESETS.map(([name, value]) => ({ value, label: t(`tags.ranges.${name}`) }));

  return (
    <>
      <SegmentedControl
        options={options}
        value={typeof range === 'number' ? range : CUSTOM}
        onChange={onChange}
      />
      {typeof range !== 'number' && (
        <Text variant="caption" color="muted" isCentered>
          {t('tags.customRange.summary', {
            start: formatTimestamp(range.startTime),
            end: formatTimestamp(range.endTime),
          })}
        </Text>
      )}
    </>
  );
}
