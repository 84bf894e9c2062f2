import { z } from 'zod';

import { parseDecimal } from './numbers';

// Each message is an error code, translated like the server's.

export const requiredText = z.string().trim().min(1, 'required');

export const emailText = requiredText.pipe(z.email('email_invalid'));

export const newPasswordText = z.string().min(8, 'password_too_short');

export const decimalText = requiredText.transform(parseDecimal).pipe(z.number('number_invalid'));
