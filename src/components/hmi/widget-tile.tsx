import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PriorityBadge } from '@/components/alarms/priority-badge';
import { Sparkline } from '@/components/charts/sparkline';
import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { Card, CardHeader } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useReading } from '@/hooks/hmi/use-reading';
import {
  describeTarget,
  getWidgetTitle,
  isValueWidget,
  type FileWidget,
  type ValueWidget,
  type Widget,
} from '@/lib/hmi/widgets';
import { HOUR_MS } from '@/lib/time-range';

import { GaugeFace, InlineValue, MeterFace, ModelFace } from './widget-faces';

const TREND_HEIGHT = 64;

type WidgetTileProps = { widget: Widget; onPress?: (widget: Widget) => void };

export function WidgetTile({ widget, onPress }: WidgetTileProps): ReactNode {
  const tile = isValueWidget(widget) ? <ValueTile widget={widget} /> : <FileTile widget={widget} />;
  if (!onPress) return tile;
  return (
    <Touchable onPress={() => onPress(widget)} className="grow">
      {tile}
    </Touchable>
  );
}

function ValueTile({ widget }: { widget: ValueWidget }) {
  const { t } = useTranslation();
  const reading = useReading(widget);
  const name = getWidgetTitle(widget);
  const isTrend = widget.kind === 'trend';
  const isStaticModel = widget.kind === 'model3d' && !widget.tag;
  const getTrendTitle = (hours: number) =>
    t('hmi.trendTitle', {
      name,
      duration:
        hours > 48 ? t('common.duration.days', { days: Math.round(hours / 24) }) : t('hmi.hours', { hours }),
    });

  return (
    <Card className="grow !gap-1 !p-3.5">
      <View className="min-h-6 flex-row items-center gap-1.5">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {isTrend ? getTrendTitle(widget.config.duration_hours) : name}
        </Text>
        {isTrend && <InlineValue reading={reading} />}
        {widget.alarm_priority !== null && <PriorityBadge priority={widget.alarm_priority} size={24} />}
        {widget.alarm_priority === null && widget.tag && !reading.isLive && (
          <Icon name="badSignal" size={18} color="muted" />
        )}
      </View>
      <View className="grow">
        {widget.kind === 'gauge' && <GaugeFace reading={reading} />}
        {widget.kind === 'meter' && <MeterFace reading={reading} />}
        {widget.kind === 'model3d' && <ModelFace widget={widget} reading={reading} />}
        {isTrend && (
          <View className="mt-2" style={{ height: TREND_HEIGHT }}>
            {widget.tag && (
              <Sparkline
                tagId={widget.tag.id}
                durationMs={widget.config.duration_hours * HOUR_MS}
                height={TREND_HEIGHT}
              />
            )}
          </View>
        )}
      </View>
      {reading.note && !isStaticModel && (
        <Text variant="caption" color={reading.isLive ? 'warning' : 'muted'} isCentered>
          {reading.note}
        </Text>
      )}
    </Card>
  );
}

function FileTile({ widget }: { widget: FileWidget }) {
  const title = getWidgetTitle(widget);

  if (widget.kind === 'image' && widget.media) {
    return (
      <Card className="grow !gap-2 !p-3.5">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <MediaThumbnail media={widget.media} className="min-h-28 grow" />
      </Card>
    );
  }
  return (
    <Card className="grow justify-center !p-3.5">
      <CardHeader
        title={title}
        subtitle={describeTarget(widget)}
        leading={<IconTile icon={widget.media ? 'pdf' : widget.kind} />}
        trailing={<Icon name="forward" size={18} />}
      />
    </Card>
  );
}
