import * as z from 'zod';

import { LIMITS } from './limits';

/** Characters that show nothing and are not spoken, such as zero-width spaces and the blank braille cell. */
const INVISIBLE = /(?![\t\n\r])[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;

/** Text that a person types. Invisible characters do not count toward its least length. */
export const typedText = (minimum: number, maximum: number): z.ZodString =>
  z
    .string()
    .trim()
    .check(({ value, issues }) => {
      const input = value.replace(INVISIBLE, '').trim();
      if (input.length < minimum) issues.push({ code: 'too_small', origin: 'string', minimum, input });
    })
    .min(minimum)
    .max(maximum);

export const idField = z.string().min(1).max(LIMITS.idMax);
export const latField = z.number().min(-90).max(90);
export const lonField = z.number().min(-180).max(180);
export const timeField = z.iso.datetime();
export const directionField = z.literal([0, 1]);
export const reasonField = typedText(1, LIMITS.reasonMax);

export const refusalSchema = z.object({ code: z.string(), message: z.string() });
