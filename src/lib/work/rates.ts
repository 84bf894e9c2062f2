import { z } from 'zod';

import { createDecimalSchema } from '@/lib/money';

/** An hourly rate; null if the field is empty. */
export const rateText = z
  .string()
  .trim()
  .transform((text) => text || null)
  .pipe(createDecimalSchema({ min: 0, max: 1_000_000, decimalPlaces: 2 }).nullable());
