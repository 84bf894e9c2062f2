import { z } from 'zod';

import type { SitePoint } from './geometry';

export const requiredSitePoint = z
  .custom<SitePoint | null>()
  .pipe(z.custom<SitePoint>(Boolean, 'point_required'));
