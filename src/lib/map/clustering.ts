import Supercluster from 'supercluster';

import { getCentre, getDistance, type Point } from './geometry';

/** The lower its `rank`, the more an item matters. */
export type RankedPoint = Point & { rank: number };

export type Cluster<Item> = Point & {
  /** The most important first. */
  items: [Item, ...Item[]];
  /** The items are at one spot, so a tap lists them instead of zooming in. */
  isStack: boolean;
};

const CLUSTER_RADIUS = 48;
// About one machine, with the messages and steps placed around it.
const STACK_RADIUS_M = 2.5;
// Supercluster takes longitudes and latitudes. A site this small on the equator is not distorted.
const DEGREES_PER_METRE = 0.001;

export function isSameSpot(point: Point, other: Point): boolean {
  return getDistance(point, other) <= STACK_RADIUS_M;
}

/** Groups the items whose pins would overlap at `scale` screen points a metre. */
export function clusterItems<Item extends RankedPoint>(items: Item[], scale: number): Cluster<Item>[] {
  const rankedItems = [...items].sort((first, second) => first.rank - second.rank);
  const radius = (CLUSTER_RADIUS / scale) * DEGREES_PER_METRE;
  const index = new Supercluster<{ item: Item }>({ maxZoom: 0, extent: 360, radius }).load(
    rankedItems.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.x * DEGREES_PER_METRE, item.y * DEGREES_PER_METRE] },
    })),
  );

  return index.getClusters([-180, -85, 180, 85], 0).flatMap(({ properties }) => {
    const members =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item)
        : [properties.item as Item];
    const [first, ...others] = members.sort((one, other) => one.rank - other.rank);
    if (!first) return [];
    const isStack = others.every((item) => isSameSpot(item, first));
    const { x, y } = isStack ? first : getCentre(members);
    return { x, y, items: [first, ...others], isStack };
  });
}
