import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/numbers';
import type { Step } from '@/lib/work/queries';
import type { StepEntry } from '@/lib/work/queued-changes';
import { formatReading } from '@/lib/work/steps';

/** What the step's tag held when the synced `entry` was recorded. */
export function SensorComparison({ step, entry }: { step: Step; entry: StepEntry }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="caption" color="muted">
        {entry.sensor_value === null
          ? t('verification.sensor.unavailable')
          : t('verification.sensor.recorded', {
              value: formatReading(formatNumber(entry.sensor_value), step.unit),
            })}
      </Text>
      {entry.has_sensor_mismatch && <StatusPill tone="warning" label={t('verification.sensor.mismatch')} />}
    </View>
  );
}
