import * as z from 'zod';

import { LIMITS } from './limits';

export const idField = z.string().min(1).max(LIMITS.idMax);
export const latField = z.number().min(-90).max(90);
export const lonField = z.number().min(-180).max(180);
export const timeField = z.iso.datetime();
export const directionField = z.literal([0, 1]);
export const reasonField = z.string().trim().min(1).max(LIMITS.reasonMax);

export const refusalSchema = z.object({ code: z.string(), message: z.string() });
