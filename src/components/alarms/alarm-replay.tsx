import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RangeChart } from '@/components/charts/range-chart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAlarmReplay, type ReplayRule } from '@/hooks/alarms/use-alarm-replay';
import { useTag } from '@/hooks/tags/use-tags';
import { useDateFormat } from '@/hooks/use-date-format';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { getAlarmLimit } from '@/lib/alarm-limits';
import { getErrorMessage } from '@/lib/api/errors';
import { DAY_MS } from '@/lib/time-range';

const REPLAY_DURATION_MS = 7 * DAY_MS;

/** How often the rule in the editor would have triggered in the last 7 days, and when. */
export function AlarmReplay({ tag_id, condition, ...numbers }: Required<ReplayRule>): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useDateFormat();
  const { data: tag } = useTag(tag_id);
  const rule = {
    tag_id,
    condition,
    threshold: useDebouncedValue(numbers.threshold),
    deadband: useDebouncedValue(numbers.deadband),
    on_delay_seconds: useDebouncedValue(numbers.on_delay_seconds),
  };
  const { data: replay, error, isPlaceholderData, refetch } = useAlarmReplay(rule);
  const highlights = replay?.active_periods.map((period) => ({
    startTime: Date.parse(period.start_time),
    endTime: Date.parse(period.end_time),
  }));

  const describeReplay = () => {
    if (!replay) return error ? getErrorMessage(error) : t('alarms.replay.loading');
    if (replay.trigger_count === 0) return t('alarms.replay.never');
    return t('alarms.replay.triggerCount', { count: replay.trigger_count });
  };

  return (
    <Card>
      <View aria-live="polite" aria-busy={isPlaceholderData}>
        <Text variant="strong" color={replay && !isPlaceholderData ? 'foreground' : 'muted'}>
          {describeReplay()}
        </Text>
        <Text variant="caption" color="muted">
          {replay?.trigger_count
            ? t('alarms.replay.activeTime', { duration: formatDuration(replay.active_seconds * 1000) })
            : t('alarms.replay.period')}
        </Text>
      </View>
      {error && !replay && (
        <Button isCompact variant="secondary" label={t('common.retry')} onPress={() => refetch()} />
      )}
      {tag && tag.data_type !== 'string' && (
        <RangeChart
          tag={tag}
          range={REPLAY_DURATION_MS}
          limit={getAlarmLimit(rule)}
          highlights={highlights}
        />
      )}
    </Card>
  );
}
