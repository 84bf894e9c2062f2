import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW } from '@/constants/colors';
import { getScaleBarLength } from '@/lib/map/viewport';
import { formatNumber } from '@/lib/numbers';

type FloorControlsProps = {
  /** Null hides the scale bar. */
  scale: number | null;
  bottomInset: number;
  onZoom: (factor: number) => void;
  onFit: () => void;
  /** Buttons in the same row. */
  children?: ReactNode;
};

export function FloorControls({
  scale,
  bottomInset,
  onZoom,
  onFit,
  children,
}: FloorControlsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 flex-row items-end justify-between px-4 pb-3"
      style={{ bottom: bottomInset }}
    >
      {scale === null ? <View /> : <ScaleBar scale={scale} />}
      <View className="flex-row rounded-full bg-card" style={FLOATING_SHADOW}>
        {children}
        <IconButton icon="fit" label={t('map.showAll')} onPress={onFit} />
        <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(0.5)} />
        <IconButton icon="add" label={t('map.zoomIn')} onPress={() => onZoom(2)} />
      </View>
    </View>
  );
}

function ScaleBar({ scale }: { scale: number }) {
  const { t } = useTranslation();
  const length = getScaleBarLength(scale);
  return (
    <View pointerEvents="none" className="rounded-lg bg-card px-2 pb-1.5 pt-1">
      <Text variant="micro" color="muted" maxFontSizeMultiplier={1.3}>
        {t('map.metres', { value: formatNumber(length) })}
      </Text>
      <View className="h-1.5 border-x-2 border-b-2 border-muted" style={{ width: length * scale }} />
    </View>
  );
}
