import * as z from 'zod';

import { idField } from '../../src/core/models/fields';

export const idParams = z.object({ id: idField });

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** A number in a query string. Unlike `z.coerce`, it does not read a blank as zero. */
export const queryNumber = (field: z.ZodNumber) =>
  z.preprocess((text) => (typeof text === 'string' && text.trim() !== '' ? Number(text) : text), field);

/** Ids with commas between them. */
export const idList = (max: number) =>
  z
    .string()
    .transform((text) => text.split(',').flatMap((id) => id.trim() || []))
    .pipe(z.array(idField).max(max));
