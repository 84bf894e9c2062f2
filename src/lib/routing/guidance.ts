import { getBearing, interpolatePoint, normalizeAngle, toRadians } from '@/lib/ar/geometry';
import { getDistance, type Point } from '@/lib/map/geometry';

import { findRoute, type Route, type RouteFailure } from './find-route';
import { hasLineOfSight } from './grid';
import type { NavigationMesh } from './navigation-mesh';

const MAX_DEVIATION_M = 1.5;
const MIN_REROUTE_MOVE_M = 0.5;
const ARRIVAL_DISTANCE_M = 1.5;
const LOOKAHEAD_M = 2.5;
/** A turn is measured between the points this far before and after a corner. */
const TURN_SPAN_M = 2;
const MIN_SLIGHT_TURN = toRadians(20);
const MIN_TURN = toRadians(55);
/** About half of a phone camera's field of view. */
const MAX_IN_VIEW_ANGLE = toRadians(35);
const MIN_TURN_AROUND_ANGLE = toRadians(125);
const ARROW_SPACING_M = 1;
const ARROW_RANGE_M = { min: 1.2, max: 12 };

export type Maneuver = 'straight' | 'left' | 'right' | 'slightLeft' | 'slightRight';

/** The result of routing from `start`, with the inputs that it depends on. */
export type RoutePlan = {
  mesh: NavigationMesh;
  start: Point;
  destination: Point;
  route: Route | RouteFailure;
};

export type Guidance = {
  remainingDistance: number;
  hasArrived: boolean;
  /** `distance` is to the turn, or to the end if the maneuver is `straight`. */
  nextTurn: { maneuver: Maneuver; distance: number };
  /** Where the route is when the camera does not point at it. */
  offScreenSide: 'left' | 'right' | 'behind' | null;
  /** `index` is constant for an arrow as the user walks; `fade` rises from 0 to 1 with its distance. */
  arrows: (Point & { index: number; yaw: number; fade: number })[];
};

type Segment = { from: Point; to: Point; offset: number; length: number };

function listSegments({ points }: Route): Segment[] {
  let offset = 0;
  return points.map((to, index) => {
    const from = points[index - 1] ?? to;
    const segment = { from, to, offset, length: getDistance(from, to) };
    offset += segment.length;
    return segment;
  });
}

/** Returns the point `offset` metres along the route, clamped to its ends. */
function getPointAt(segments: Segment[], offset: number): Point {
  const segment = segments.findLast((candidate) => candidate.offset <= Math.max(0, offset));
  if (!segment) throw new Error('segments is empty.');
  if (segment.length === 0) return segment.to;
  const fraction = Math.min(1, Math.max(0, (offset - segment.offset) / segment.length));
  return interpolatePoint(segment.from, segment.to, fraction);
}

/** Returns how far along the route its nearest point to `position` is. */
function findOffset(segments: Segment[], position: Point): number {
  let nearest = { offset: 0, distance: Infinity };
  for (const { from, to, offset, length } of segments) {
    const projection =
      getDistance(from, position) * Math.cos(getBearing(from, position) - getBearing(from, to));
    const along = Math.min(length, Math.max(0, projection));
    const distance = getDistance(position, length ? interpolatePoint(from, to, along / length) : to);
    if (distance < nearest.distance) nearest = { offset: offset + along, distance };
  }
  return nearest.offset;
}

function isOnRoute(mesh: NavigationMesh, route: Route, position: Point): boolean {
  const segments = listSegments(route);
  const nearestPoint = getPointAt(segments, findOffset(segments, position));
  return (
    getDistance(position, nearestPoint) <= MAX_DEVIATION_M && hasLineOfSight(mesh, position, nearestPoint)
  );
}

/** Returns `plan` itself while it still applies at `position`, and otherwise routes again from there. */
export function updatePlan(
  plan: RoutePlan | null,
  mesh: NavigationMesh,
  position: Point,
  destination: Point,
): RoutePlan {
  if (plan?.mesh === mesh && getDistance(plan.destination, destination) === 0) {
    if (getDistance(plan.start, position) < MIN_REROUTE_MOVE_M) return plan;
    if (typeof plan.route !== 'string' && isOnRoute(mesh, plan.route, position)) return plan;
  }
  return { mesh, start: position, destination, route: findRoute(mesh, position, destination) };
}

function findNextTurn(segments: Segment[], offset: number, routeLength: number): Guidance['nextTurn'] {
  for (const { from: corner, offset: cornerOffset } of segments) {
    if (cornerOffset <= offset + 0.5 || cornerOffset > routeLength - ARRIVAL_DISTANCE_M) continue;
    const before = getPointAt(segments, cornerOffset - TURN_SPAN_M);
    const after = getPointAt(segments, cornerOffset + TURN_SPAN_M);
    const angle = normalizeAngle(getBearing(corner, after) - getBearing(before, corner));
    if (Math.abs(angle) < MIN_SLIGHT_TURN) continue;
    const [left, right] =
      Math.abs(angle) < MIN_TURN ? (['slightLeft', 'slightRight'] as const) : (['left', 'right'] as const);
    return { maneuver: angle > 0 ? left : right, distance: cornerOffset - offset };
  }
  return { maneuver: 'straight', distance: routeLength - offset };
}

function getOffScreenSide(angle: number): Guidance['offScreenSide'] {
  if (Math.abs(angle) <= MAX_IN_VIEW_ANGLE) return null;
  if (Math.abs(angle) >= MIN_TURN_AROUND_ANGLE) return 'behind';
  return angle > 0 ? 'left' : 'right';
}

export function getGuidance(mesh: NavigationMesh, route: Route, camera: Point & { yaw: number }): Guidance {
  const segments = listSegments(route);
  const offset = findOffset(segments, camera);
  const remainingDistance = route.length - offset;
  const hasArrived = remainingDistance <= ARRIVAL_DISTANCE_M;
  // The camera can be over a blocked cell, as when it is held above a bench.
  const viewpoint = hasLineOfSight(mesh, camera, camera) ? camera : getPointAt(segments, offset);

  const arrows: Guidance['arrows'] = [];
  const lastOffset = Math.min(route.length, offset + ARROW_RANGE_M.max);
  for (
    let index = Math.ceil((offset + ARROW_RANGE_M.min) / ARROW_SPACING_M);
    index * ARROW_SPACING_M <= lastOffset;
    index++
  ) {
    const arrowOffset = index * ARROW_SPACING_M;
    const point = getPointAt(segments, arrowOffset);
    // AR draws over everything, so an arrow behind equipment would seem to lead through it.
    if (arrows.length > 0 && !hasLineOfSight(mesh, viewpoint, point)) break;
    const yaw = getBearing(getPointAt(segments, arrowOffset - 0.1), getPointAt(segments, arrowOffset + 0.4));
    arrows.push({ ...point, index, yaw, fade: (arrowOffset - offset) / ARROW_RANGE_M.max });
  }

  const lookaheadAngle = normalizeAngle(
    getBearing(camera, getPointAt(segments, offset + LOOKAHEAD_M)) - camera.yaw,
  );
  return {
    remainingDistance,
    hasArrived,
    nextTurn: findNextTurn(segments, offset, route.length),
    offScreenSide: hasArrived ? null : getOffScreenSide(lookaheadAngle),
    arrows: hasArrived ? [] : arrows,
  };
}
