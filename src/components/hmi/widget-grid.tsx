import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MediaViewer } from '@/components/media/media-viewer';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { isValueWidget, type Widget } from '@/lib/hmi/widgets';
import { openLink } from '@/lib/links';

import { WidgetSheet } from './widget-details';
import { WidgetTile } from './widget-tile';

const MIN_COLUMN_WIDTH = 140;
const LARGE_FONT_SCALE = 1.4;

/** Two columns on a phone and four on a tablet, halved for large text. A tap opens the widget. */
export function WidgetGrid({ widgets }: { widgets: Widget[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [openId, setOpenId] = useState<string | null>(null);
  const columnCount = (width >= 4.5 * MIN_COLUMN_WIDTH ? 4 : 2) / (fontScale >= LARGE_FONT_SCALE ? 2 : 1);
  const openedWidget = widgets.find(({ id }) => id === openId);
  const openedMedia = openedWidget && !isValueWidget(openedWidget) ? openedWidget.media : null;

  const openWidget = (widget: Widget) => {
    if (widget.kind === 'link' && !widget.media && widget.config.url) openLink(widget.config.url);
    else setOpenId(widget.id);
  };
  const getColumnSpan = ({ kind }: Widget) =>
    kind === 'trend' || kind === 'link' ? Math.min(2, columnCount) : 1;

  return (
    <View
      className="-m-1.5 flex-row flex-wrap"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {widgets.map((widget) => (
        <View
          key={widget.id}
          className="p-1.5"
          style={{ width: `${(100 * getColumnSpan(widget)) / columnCount}%` }}
        >
          <WidgetTile widget={widget} onPress={openWidget} />
        </View>
      ))}
      {openedMedia ? (
        <MediaViewer items={[openedMedia]} openId={openedMedia.id} onClose={() => setOpenId(null)} />
      ) : (
        <WidgetSheet widget={openedWidget} onClose={() => setOpenId(null)} />
      )}
    </View>
  );
}

export function WidgetGridSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((row) => (
        <View key={row} className="flex-row gap-3">
          <SkeletonBlock className="h-40 flex-1 !rounded-card" />
          <SkeletonBlock className="h-40 flex-1 !rounded-card" />
        </View>
      ))}
      <SkeletonBlock className="h-32 !rounded-card" />
    </Skeleton>
  );
}
