import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { toDegrees } from '@/lib/ar/geometry';
import type { Anchor } from '@/lib/hmi/placement';
import { isolateLeftToRight } from '@/lib/numbers';

const ADJUSTMENTS = {
  z: { step: 0.1, min: 0, max: 20 },
  yaw: { step: Math.PI / 12, min: -Infinity, max: Infinity },
  scale: { step: 0.25, min: 0.25, max: 4 },
};

type AnchorControlsProps = { anchor: Anchor; onChange: (anchor: Anchor) => void };

/** Raises, turns and resizes an anchor. */
export function AnchorControls({ anchor, onChange }: AnchorControlsProps): ReactNode {
  const { t } = useTranslation();
  const degrees = ((Math.round(toDegrees(anchor.yaw)) % 360) + 360) % 360;
  const rows = [
    {
      field: 'z',
      name: t('hmi.anchor.height'),
      text: t('hmi.anchor.metres', { value: anchor.z.toFixed(1) }),
    },
    { field: 'yaw', name: t('hmi.anchor.facing'), text: isolateLeftToRight(`${degrees}°`) },
    {
      field: 'scale',
      name: t('hmi.anchor.size'),
      text: isolateLeftToRight(`${Math.round(anchor.scale * 100)}%`),
    },
  ] as const;

  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {rows.map(({ field, name, text }) => {
        const { step, min, max } = ADJUSTMENTS[field];
        const changeField = (change: number) =>
          onChange({ ...anchor, [field]: Math.min(Math.max(anchor[field] + change, min), max) });
        return (
          <View key={field} className="items-center gap-1">
            <Text variant="caption" color="muted">
              {name} <Text variant="label">{text}</Text>
            </Text>
            <View className="flex-row rounded-full bg-fill">
              <IconButton
                icon="remove"
                variant="plain"
                label={t('hmi.anchor.decrease', { name })}
                isDisabled={anchor[field] <= min}
                onPress={() => changeField(-step)}
              />
              <IconButton
                icon="add"
                variant="plain"
                label={t('hmi.anchor.increase', { name })}
                isDisabled={anchor[field] >= max}
                onPress={() => changeField(step)}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}
