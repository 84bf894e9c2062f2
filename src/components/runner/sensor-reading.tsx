import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LiveValue } from '@/components/tags/live-value';
import { Icon } from '@/components/ui/icon';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useLiveSample } from '@/hooks/realtime/use-live-sample';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useTag } from '@/hooks/tags/use-tags';
import type { Step } from '@/lib/work/queries';
import { exceedsTolerance } from '@/lib/work/verification';

type SensorReadingProps = { step: Step; tagId: string; enteredValue: number | null };

/** The live value of a step's tag, and whether `enteredValue` disagrees with it. */
export function SensorReading({ step, tagId, enteredValue }: SensorReadingProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const sample = useLiveSample(tagId);
  const tag = useTag(tagId).data ?? ({ id: tagId, unit: step.unit, data_type: 'number' } as const);
  const sensorValue = sample?.quality === 'good' ? sample.value : null;
  const hasMismatch =
    enteredValue !== null &&
    typeof sensorValue === 'number' &&
    exceedsTolerance(enteredValue, sensorValue, step.tolerance);

  return (
    <View className="mt-1 min-h-10 flex-row items-center gap-2 border-t border-border pt-2">
      <Icon name="sensor" size={18} color="muted" />
      <View className="flex-1 items-start">
        {hasMismatch && !isOffline ? (
          <StatusPill tone="warning" label={t('verification.sensor.mismatch')} />
        ) : (
          <Text variant="caption" color="muted">
            {t(isOffline ? 'verification.sensor.offline' : 'verification.sensor.now')}
          </Text>
        )}
      </View>
      {!isOffline && <LiveValue tag={tag} />}
    </View>
  );
}
