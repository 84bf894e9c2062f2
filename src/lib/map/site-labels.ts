import { t } from 'i18next';

import type { Schemas } from '@/lib/api/types';

export function describeSite({ plan_width_m: planWidth, bounds }: Schemas['Site']): string {
  const source = t(planWidth === null ? 'sites.scanned' : 'sites.fromPlan');
  if (!bounds) return source;
  const size = {
    width: Math.round(bounds.max_x - bounds.min_x),
    length: Math.round(bounds.max_y - bounds.min_y),
  };
  return `${source} · ${t('sites.size', size)}`;
}

export function getZoneName({ name, kind }: Schemas['Zone']): string {
  return name || t(`sites.zones.kinds.${kind}`);
}
