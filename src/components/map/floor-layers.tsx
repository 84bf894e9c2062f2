import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';
import type { Bounds, FloorShape, Point } from '@/lib/map/geometry';
import { projectPoint, type Size, type Viewport } from '@/lib/map/viewport';

export type Projection = { viewport: SharedValue<Viewport>; size: Size };

// The image is laid out once at this size, then moved and scaled on the UI thread.
const IMAGE_LAYOUT_WIDTH = 1024;
const PIN_SLOT = { width: 160, height: 96 };

const AnimatedPath = Animated.createAnimatedComponent(Path);

type FloorImageProps = Projection & {
  source: { uri: string; cacheKey?: string };
  bounds: Bounds;
  onLoadEnd: (isLoaded: boolean) => void;
};

export function FloorImage({ source, bounds, viewport, size, onLoadEnd }: FloorImageProps): ReactNode {
  const layoutScale = IMAGE_LAYOUT_WIDTH / (bounds.max_x - bounds.min_x);
  const layout = { width: IMAGE_LAYOUT_WIDTH, height: (bounds.max_y - bounds.min_y) * layoutScale };
  const animatedStyle = useAnimatedStyle(() => {
    const corner = projectPoint({ x: bounds.min_x, y: bounds.max_y }, viewport.get(), size);
    const scale = viewport.get().scale / layoutScale;
    return { transform: [{ translateX: corner.x }, { translateY: corner.y }, { scale }] };
  });

  return (
    <Animated.View style={[styles.layer, styles.image, layout, animatedStyle]}>
      <Image
        source={source}
        accessibilityLabel=""
        style={layout}
        contentFit="fill"
        cachePolicy="memory-disk"
        allowDownscaling={false}
        onLoad={() => onLoadEnd(true)}
        onError={() => onLoadEnd(false)}
      />
    </Animated.View>
  );
}

/** Drawn in screen space, so that strokes keep their width and stay sharp at any zoom. */
export function FloorShapes({ shapes, ...projection }: Projection & { shapes: FloorShape[] }): ReactNode {
  const colors = useColors();
  const restrictedColor = colors['priority-1'];
  const appearances: Record<FloorShape['kind'], PathProps> = {
    route: { fill: 'none', stroke: colors.foreground, strokeWidth: 4, strokeDasharray: [0.1, 9] },
    line: { fill: 'none', stroke: colors.info, strokeWidth: 3 },
    walkway: { fill: colors.info, fillOpacity: 0.07, stroke: colors.info, strokeOpacity: 0.3 },
    restricted: {
      fill: restrictedColor,
      fillOpacity: 0.08,
      stroke: restrictedColor,
      strokeDasharray: [5, 5],
    },
  };

  return (
    <Svg {...projection.size} style={[styles.layer, styles.shapes]}>
      {shapes.map(({ id, kind, points }) => (
        <ProjectedPath
          key={id}
          {...projection}
          points={points}
          isClosed={kind === 'walkway' || kind === 'restricted'}
          appearance={appearances[kind]}
        />
      ))}
    </Svg>
  );
}

type ProjectedPathProps = Projection & { points: Point[]; isClosed: boolean; appearance: PathProps };

function ProjectedPath({ points, isClosed, appearance, viewport, size }: ProjectedPathProps) {
  const animatedProps = useAnimatedProps(() => {
    // One callback: React Compiler would move a second one that captures nothing out of the worklet.
    const vertices = points.map((point) => {
      const { x, y } = projectPoint(point, viewport.get(), size);
      return `${x} ${y}`;
    });
    const outline = vertices.join('L');
    return { d: outline && `M${outline}${isClosed ? 'Z' : ''}` };
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...appearance}
    />
  );
}

/** Centres its child on a site point, at a constant size. */
export function PinSlot({
  x,
  y,
  viewport,
  size,
  children,
}: PropsWithChildren<Projection & Point>): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const centre = projectPoint({ x, y }, viewport.get(), size);
    return {
      transform: [
        { translateX: centre.x - PIN_SLOT.width / 2 },
        { translateY: centre.y - PIN_SLOT.height / 2 },
      ],
    };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[styles.layer, styles.pinSlot, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0 },
  image: { transformOrigin: 'top left', pointerEvents: 'none' },
  shapes: { pointerEvents: 'none' },
  pinSlot: { ...PIN_SLOT, alignItems: 'center', justifyContent: 'center' },
});
