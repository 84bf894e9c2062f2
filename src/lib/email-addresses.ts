import { z } from 'zod';

import { emailText } from './form-schemas';

const MAX_ADDRESS_COUNT = 20;

/** Addresses as people paste them: on separate lines, or divided by commas or semicolons. */
export const addressListText = z
  .string()
  .transform((text) => text.split(/[\s,;،؛]+/).filter(Boolean))
  .refine((addresses) => addresses.every((address) => emailText.safeParse(address).success), 'email_invalid')
  .refine((addresses) => addresses.length <= MAX_ADDRESS_COUNT, 'too_many_addresses');
