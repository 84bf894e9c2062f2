import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

const PLOT_HEIGHT = 84;

export type Bar = { label: string; value: number | null };

type MetricCardProps = {
  title: string;
  headline: string | null;
  description: string;
  bars: Bar[];
  formatValue: (value: number) => string;
  /** Bars above it are abnormal, and so are coloured. */
  limit?: number;
  trailing?: ReactNode;
};

/** One figure for the whole period, over a bar for each part of it. Touching a bar reads it. */
export function MetricCard({
  title,
  headline,
  description,
  bars,
  formatValue,
  limit,
  trailing,
}: MetricCardProps): ReactNode {
  const { t } = useTranslation();
  const [plotWidth, setPlotWidth] = useState(1);
  const [touchedBar, setTouchedBar] = useState<Bar>();
  const highestValue = Math.max(...bars.map((bar) => bar.value ?? 0));
  const getHeight = (value: number) => (highestValue ? (value / highestValue) * PLOT_HEIGHT : 0);

  const readBar = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchedBar(bars[Math.floor((nativeEvent.locationX / plotWidth) * bars.length)]);
  const getBarClass = (bar: Bar) => {
    if (bar.value === null) return 'bg-fill';
    if (limit !== undefined && bar.value > limit) return 'bg-priority-2';
    return bar === touchedBar ? 'bg-foreground' : 'bg-muted';
  };
  const readout = touchedBar
    ? `${touchedBar.label} · ${touchedBar.value === null ? '—' : formatValue(touchedBar.value)}`
    : t('reports.highest', { value: formatValue(highestValue) });

  return (
    <Card>
      <View className="items-start">
        <View className="w-full flex-row items-center gap-2">
          <Text role="heading" variant="strong" className="flex-1">
            {title}
          </Text>
          {trailing}
        </View>
        <Text variant="title" color={headline ? 'foreground' : 'muted'}>
          {headline ?? '—'}
        </Text>
        <Text variant="caption" color="muted">
          {headline ? description : t('reports.noData')}
        </Text>
      </View>
      {headline && (
        <View className="gap-1.5" style={{ direction: 'ltr' }}>
          <View
            accessible
            role="img"
            aria-label={`${title}: ${readout}`}
            className="flex-row items-end gap-[3px]"
            style={{ height: PLOT_HEIGHT, pointerEvents: 'box-only' }}
            onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={readBar}
            onResponderMove={readBar}
          >
            {bars.map((bar, index) => (
              <View
                key={index}
                className={`flex-1 rounded-[3px] ${getBarClass(bar)}`}
                style={{ height: Math.max(getHeight(bar.value ?? 0), 2) }}
              />
            ))}
            {limit !== undefined && limit <= highestValue && (
              <View className="absolute inset-x-0 h-px bg-foreground" style={{ bottom: getHeight(limit) }} />
            )}
          </View>
          <View className="flex-row justify-between gap-2">
            {[bars[0]?.label, readout, bars.at(-1)?.label].map((text, index) => (
              <Text key={index} variant="caption" color={index === 1 && touchedBar ? 'foreground' : 'muted'}>
                {text}
              </Text>
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}
