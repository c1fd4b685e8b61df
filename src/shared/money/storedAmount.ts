import { z } from 'zod';

/** How a stored amount is written: plain digits, with no sign and no exponent. */
export const storedAmount = z.string().regex(/^\d+\.\d+$|^\d+$/);
