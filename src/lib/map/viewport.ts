import type { Bounds, Point } from './geometry';

/** The site point at the centre of the view, and the zoom in screen points a metre. */
export type Viewport = Point & { scale: number };
export type Size = { width: number; height: number };
/** The heights that controls cover at the top and the bottom of the view. */
export type Insets = { top: number; bottom: number };

export const MAX_SCALE = 160;
const FIT_MARGIN = 8;
const MIN_SCALE_OF_FIT = 0.5;
const MAX_SCALE_BAR_WIDTH = 90;

export function projectPoint(point: Point, viewport: Viewport, size: Size): Point {
  'worklet';
  return {
    x: size.width / 2 + (point.x - viewport.x) * viewport.scale,
    y: size.height / 2 - (point.y - viewport.y) * viewport.scale,
  };
}

export function unprojectPoint(screenPoint: Point, viewport: Viewport, size: Size): Point {
  'worklet';
  return {
    x: viewport.x + (screenPoint.x - size.width / 2) / viewport.scale,
    y: viewport.y - (screenPoint.y - size.height / 2) / viewport.scale,
  };
}

/** Returns the viewport of `scale` that shows `point` at `screenPoint`. */
export function anchorViewport(point: Point, screenPoint: Point, scale: number, size: Size): Viewport {
  'worklet';
  return {
    x: point.x - (screenPoint.x - size.width / 2) / scale,
    y: point.y + (screenPoint.y - size.height / 2) / scale,
    scale,
  };
}

/** Returns the middle of the part of the view that `insets` leave uncovered. */
export function getVisibleCentre(size: Size, insets: Insets): Point {
  return { x: size.width / 2, y: (insets.top + size.height - insets.bottom) / 2 };
}

export function fitBounds(bounds: Bounds, size: Size, insets: Insets): Viewport {
  const visibleHeight = Math.max(size.height - insets.top - insets.bottom, size.height / 4);
  const scale = Math.min(
    (size.width - 2 * FIT_MARGIN) / (bounds.max_x - bounds.min_x),
    (visibleHeight - 2 * FIT_MARGIN) / (bounds.max_y - bounds.min_y),
    MAX_SCALE,
  );
  const centre = { x: (bounds.min_x + bounds.max_x) / 2, y: (bounds.min_y + bounds.max_y) / 2 };
  return anchorViewport(centre, getVisibleCentre(size, insets), scale, size);
}

export function clampScale(scale: number, fitScale: number): number {
  'worklet';
  return Math.min(Math.max(scale, fitScale * MIN_SCALE_OF_FIT), MAX_SCALE);
}

/** Keeps the site within a quarter of the view from its centre, so that it cannot be dragged out of sight. */
export function clampViewport({ x, y, scale }: Viewport, bounds: Bounds, size: Size): Viewport {
  'worklet';
  const marginX = size.width / 4 / scale;
  const marginY = size.height / 4 / scale;
  return {
    x: Math.min(Math.max(x, bounds.min_x - marginX), bounds.max_x + marginX),
    y: Math.min(Math.max(y, bounds.min_y - marginY), bounds.max_y + marginY),
    scale,
  };
}

/** Returns the longest round length, in metres, that fits the scale bar. */
export function getScaleBarLength(scale: number): number {
  const maxLength = MAX_SCALE_BAR_WIDTH / scale;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
}
