import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PriorityBadge } from '@/components/alarms/priority-badge';
import { TagTrend } from '@/components/charts/tag-trend';
import { InlineMedia } from '@/components/media/inline-media';
import { Button } from '@/components/ui/button';
import { MenuItem } from '@/components/ui/menu';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useReading } from '@/hooks/hmi/use-reading';
import { formatReading } from '@/lib/hmi/reading';
import {
  describeTarget,
  getWidgetTitle,
  isValueWidget,
  type FileWidget,
  type ValueWidget,
  type Widget,
} from '@/lib/hmi/widgets';
import { openLink } from '@/lib/links';
import { describeTag } from '@/lib/tag-values';

type WidgetDetailsProps = { widget: Widget; /** Called before another screen opens. */ onClose?: () => void };

/** Open while `widget` is defined. */
export function WidgetSheet({
  widget,
  onClose,
}: {
  widget: Widget | undefined;
  onClose: () => void;
}): ReactNode {
  if (!widget) return null;
  return (
    <Sheet isOpen onClose={onClose} title={getWidgetTitle(widget)}>
      <WidgetDetails widget={widget} onClose={onClose} />
    </Sheet>
  );
}

/** A widget's history or content, and what the user can do with it. */
export function WidgetDetails({ widget, onClose }: WidgetDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: widgetId, tag } = widget;
  const closeThen = (navigate: () => void) => () => {
    onClose?.();
    navigate();
  };

  return (
    <>
      {isValueWidget(widget) ? <ValueHistory widget={widget} /> : <FileContent widget={widget} />}
      <View>
        {widget.kind === 'model3d' && (
          <MenuItem
            icon="model"
            label={t('hmi.viewModel')}
            onPress={closeThen(() => navigation.navigate('WidgetModel', { widgetId }))}
          />
        )}
        {tag && (
          <MenuItem
            icon="sensor"
            label={t('hmi.openTag')}
            onPress={closeThen(() => navigation.navigate('Tag', { tagId: tag.id }))}
          />
        )}
        {widget.can_edit && (
          <MenuItem
            icon="edit"
            label={t('hmi.editWidget')}
            onPress={closeThen(() => navigation.navigate('WidgetEditor', { widgetId }))}
          />
        )}
      </View>
    </>
  );
}

function ValueHistory({ widget }: { widget: ValueWidget }) {
  const reading = useReading(widget);
  if (!widget.tag) return <Text color="muted">{reading.note}</Text>;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start">
          <Text variant="display" color={reading.isLive ? 'foreground' : 'muted'} isNumeric>
            {formatReading(reading)}
          </Text>
          <Text variant="caption" color="muted">
            {[describeTag(widget.tag), reading.note].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {widget.alarm_priority !== null && <PriorityBadge priority={widget.alarm_priority} />}
      </View>
      {widget.tag.data_type !== 'string' && <TagTrend tag={widget.tag} />}
    </>
  );
}

function FileContent({ widget }: { widget: FileWidget }) {
  const { t } = useTranslation();
  if (widget.media) return <InlineMedia media={widget.media} />;

  return (
    <>
      <Text color="muted">{describeTarget(widget)}</Text>
      {widget.kind === 'link' && widget.config.url ? (
        <Button icon="link" label={t('hmi.open')} onPress={() => openLink(widget.config.url)} />
      ) : null}
    </>
  );
}
