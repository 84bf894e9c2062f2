import { use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useFloorViewport } from '@/hooks/map/use-floor-viewport';
import { ColorSchemeContext } from '@/hooks/use-colors';
import type { Schemas } from '@/lib/api/types';
import type { Bounds, FloorShape, Point } from '@/lib/map/geometry';
import {
  anchorViewport,
  clampScale,
  fitBounds,
  getVisibleCentre,
  projectPoint,
  unprojectPoint,
  type Insets,
  type Size,
} from '@/lib/map/viewport';

import { FloorControls } from './floor-controls';
import { FloorImage, FloorShapes, PinSlot } from './floor-layers';

export type FloorPin = Point & { id: string; content: ReactNode };
/** `bottomInset` replaces the view's, for a sheet that opens over it. */
export type FloorFocus = Point & { scale?: number; bottomInset?: number };
export type Floor = Pick<
  Schemas['Site'],
  'name' | 'floor_status' | 'bounds' | 'floor_image_id' | 'floor_image_url' | 'dark_floor_image_url'
>;

export type FloorViewProps = {
  site: Floor;
  /** A function receives the zoom, in screen points a metre, to cluster by. */
  pins?: FloorPin[] | ((scale: number) => FloorPin[]);
  route?: Point[];
  shapes?: FloorShape[];
  /** The view moves there whenever this is a new object. */
  focus?: FloorFocus | null;
  insets?: Insets;
  /** False for a plan whose scale is not known yet. */
  hasScaleBar?: boolean;
  onPress?: (point: Point) => void;
  /** Renders more buttons beside the zoom buttons. `centre` is the site point in the middle of the view. */
  renderControls?: (centre: Point) => ReactNode;
};

const NO_INSETS: Insets = { top: 0, bottom: 0 };
const CONTROLS_HEIGHT = 60;

/** A site's floor that fills its parent, with pan, zoom and a scale bar. It is never mirrored. */
export function FloorView(props: FloorViewProps): ReactNode {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size | null>(null);
  const isDark = use(ColorSchemeContext) === 'dark';
  const { bounds, floor_status: status } = props.site;

  return (
    <View
      className={`flex-1 overflow-hidden ${isDark ? 'bg-background' : 'bg-fill'}`}
      style={{ direction: 'ltr' }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another covers can measure as empty.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {bounds && size && <FloorCanvas key={JSON.stringify(bounds)} {...props} bounds={bounds} size={size} />}
      {!bounds && status === 'failed' && (
        <EmptyState icon="error" title={t('map.failedTitle')} body={t('map.failedBody')} />
      )}
      {!bounds && status !== 'failed' && (
        <EmptyState icon="map" title={t('map.buildingTitle')} body={t('map.buildingBody')} />
      )}
    </View>
  );
}

function FloorCanvas({
  site,
  pins = [],
  route,
  shapes = [],
  focus,
  insets = NO_INSETS,
  hasScaleBar = true,
  onPress,
  renderControls,
  bounds,
  size,
}: FloorViewProps & { bounds: Bounds; size: Size }) {
  const { t } = useTranslation();
  const scheme = use(ColorSchemeContext);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const [imageAttempt, setImageAttempt] = useState(0);
  const floorInsets = { top: insets.top, bottom: insets.bottom + CONTROLS_HEIGHT };
  const fitViewport = fitBounds(bounds, size, floorInsets);
  const { liveViewport, viewport, gesture, animateTo } = useFloorViewport(fitViewport, bounds, size);
  const centre = unprojectPoint(getVisibleCentre(size, floorInsets), viewport, size);
  const projection = { viewport: liveViewport, size };
  const imageUrl = scheme === 'dark' ? site.dark_floor_image_url : site.floor_image_url;

  const moveTo = ({ scale = viewport.scale, bottomInset = floorInsets.bottom, ...point }: FloorFocus) => {
    const screenPoint = getVisibleCentre(size, { top: insets.top, bottom: bottomInset });
    animateTo(anchorViewport(point, screenPoint, clampScale(scale, fitViewport.scale), size));
  };
  const moveToFocus = useEffectEvent(moveTo);
  useEffect(() => {
    if (focus) moveToFocus(focus);
  }, [focus]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x, y }) => onPress?.(unprojectPoint({ x, y }, liveViewport.get(), size)));

  const isNearView = (pin: FloorPin) => {
    const { x, y } = projectPoint(pin, viewport, size);
    return Math.abs(x - size.width / 2) < size.width && Math.abs(y - size.height / 2) < size.height;
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <GestureDetector gesture={tap}>
            <View
              accessible
              role="img"
              aria-label={t('map.floorLabel', { name: site.name })}
              className="flex-1"
            />
          </GestureDetector>
          {imageUrl && (
            <FloorImage
              key={imageAttempt}
              {...projection}
              bounds={bounds}
              // The URL's signature changes; the key keeps the image available offline.
              source={{ uri: imageUrl, cacheKey: `${site.floor_image_id}.${scheme}` }}
              onLoadEnd={(isLoaded) => setHasImageFailed(!isLoaded)}
            />
          )}
          <FloorShapes
            {...projection}
            shapes={route ? [...shapes, { id: 'route', kind: 'route', points: route }] : shapes}
          />
          {(typeof pins === 'function' ? pins(viewport.scale) : pins)
            .filter(isNearView)
            .map(({ id, x, y, content }) => (
              <PinSlot key={id} {...projection} x={x} y={y}>
                {content}
              </PinSlot>
            ))}
        </View>
      </GestureDetector>
      {hasImageFailed && (
        <View className="absolute self-center pt-3" style={{ top: insets.top }}>
          <Button
            isCompact
            variant="destructive"
            icon="refresh"
            label={t('map.imageFailed')}
            onPress={() => setImageAttempt(imageAttempt + 1)}
          />
        </View>
      )}
      <FloorControls
        scale={hasScaleBar ? viewport.scale : null}
        bottomInset={insets.bottom}
        onZoom={(factor) => moveTo({ ...centre, scale: viewport.scale * factor })}
        onFit={() => animateTo(fitViewport)}
      >
        {renderControls?.(centre)}
      </FloorControls>
    </>
  );
}
