import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import { getErrorMessage } from '@/lib/api/errors';
import type { ArNode } from '@/lib/ar/nodes';
import type { ArSession } from '@/lib/ar/session';
import type { Point } from '@/lib/map/geometry';
import { getGuidance, type Guidance, type Maneuver, type RoutePlan } from '@/lib/routing/guidance';

import { useSitePose } from './use-ar-session';
import { useNavigationMesh } from './use-navigation-mesh';
import { useRoutePlan } from './use-route-plan';

const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  straight: 'straight',
  left: 'turnLeft',
  right: 'turnRight',
  slightLeft: 'bearLeft',
  slightRight: 'bearRight',
};

type Banner = { icon: IconName; title: string; subtitle?: string };

export type ArGuidance = {
  /** The floor arrows, for `AlignedArView`. */
  nodes: ArNode[];
  banner: Banner;
  /** Null while the session is unaligned or tracking is limited. */
  plan: RoutePlan | null;
  /** Also null when there is no route. */
  guidance: Guidance | null;
};

export function roundMetres(distance: number): number {
  return Math.max(1, Math.round(distance));
}

function describeGuidance(t: TFunction, { hasArrived, offScreenSide, nextTurn }: Guidance): Banner {
  if (hasArrived) return { icon: 'checkCircle', title: t('ar.navigate.reached') };
  if (offScreenSide === 'behind') return { icon: 'turnAround', title: t('ar.navigate.turnAround') };
  if (offScreenSide === 'left') return { icon: 'turnLeft', title: t('ar.navigate.lookLeft') };
  if (offScreenSide === 'right') return { icon: 'turnRight', title: t('ar.navigate.lookRight') };
  const { maneuver, distance } = nextTurn;
  return {
    icon: MANEUVER_ICONS[maneuver],
    title: t(`ar.navigate.${maneuver}`, { metres: roundMetres(distance) }),
  };
}

/** Leads the user of an aligned `session` to `destination`. It renders with every camera pose. */
export function useGuidance(session: ArSession, siteId: string, destination: Point | null): ArGuidance {
  const { t } = useTranslation();
  const { data: mesh, error } = useNavigationMesh(siteId);
  const pose = useSitePose(session);
  const plan = useRoutePlan(mesh, pose, destination);
  const unguided = { nodes: [], plan, guidance: null };

  if (!mesh && error)
    return {
      ...unguided,
      banner: { icon: 'error', title: t('common.failedTitle'), subtitle: getErrorMessage(error) },
    };
  if (!plan || !pose) return { ...unguided, banner: { icon: 'navigate', title: t('common.loading') } };
  if (typeof plan.route === 'string') {
    const key = `ar.navigate.noRoute.${plan.route}` as const;
    return { ...unguided, banner: { icon: 'warning', title: t(`${key}.title`), subtitle: t(`${key}.body`) } };
  }

  const guidance = getGuidance(plan.mesh, plan.route, pose);
  const nodes = guidance.arrows.map(({ index, x, y, yaw, fade }): ArNode => ({
    kind: 'arrow',
    id: `arrow-${index}`,
    position: { x, y, z: 0.03 },
    yaw,
    opacity: 1 - 0.7 * fade,
  }));
  return { nodes, plan, guidance, banner: describeGuidance(t, guidance) };
}
