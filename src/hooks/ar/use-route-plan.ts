import { useState } from 'react';

import type { Point } from '@/lib/map/geometry';
import { updatePlan, type RoutePlan } from '@/lib/routing/guidance';
import type { NavigationMesh } from '@/lib/routing/navigation-mesh';

/** Keeps one route while `position` follows it, and reroutes when it strays. */
export function useRoutePlan(
  mesh: NavigationMesh | undefined,
  position: Point | null,
  destination: Point | null,
): RoutePlan | null {
  const [plan, setPlan] = useState<RoutePlan | null>(null);
  if (!mesh || !position || !destination) return null;
  const currentPlan = updatePlan(plan, mesh, position, destination);
  if (currentPlan !== plan) setPlan(currentPlan);
  return currentPlan;
}
