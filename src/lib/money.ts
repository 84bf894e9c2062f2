import type { z } from 'zod';

import { decimalText, requiredText } from './form-schemas';
import { isolateLeftToRight } from './numbers';

// "1,250" is a thousand in one country and one and a quarter in the next.
const AMBIGUOUS_NUMBER = /^[-+−]?[1-9]\d{0,2},\d{3}$/;

type DecimalLimits = { min: number; max: number; decimalPlaces: number };

/** Validates a typed amount or quantity, and yields the decimal string that the API takes. */
export function createDecimalSchema({ min, max, decimalPlaces }: DecimalLimits): z.ZodType<string, string> {
  return requiredText
    .refine((text) => !AMBIGUOUS_NUMBER.test(text), 'number_ambiguous')
    .pipe(decimalText)
    .refine((value) => value >= min, 'min_value')
    .refine((value) => value <= max, 'max_value')
    .refine((value) => Number(value.toFixed(decimalPlaces)) === value, 'too_many_decimals')
    .transform(String);
}

export const taxRateText = createDecimalSchema({ min: 0, max: 100, decimalPlaces: 3 });

/** Turns the API's `2.500` into `2.5`. */
export function trimDecimal(decimal: string): string {
  return String(Number(decimal));
}

/** Never rounds: the server has rounded each amount, and a unit price may have four decimal places. */
export function formatMoney(decimal: string, currency: string): string {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency, maximumFractionDigits: 4 });
  return isolateLeftToRight(format.format(Number(decimal)));
}
