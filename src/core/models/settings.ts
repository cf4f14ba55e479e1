import * as z from 'zod';

export const settingsSchema = z.object({
  verbosity: z.enum(['short', 'full']),
  haptics: z.boolean(),
  units: z.enum(['ft', 'm']),
  beaconAlerts: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  verbosity: 'full',
  haptics: true,
  units: 'ft',
  beaconAlerts: true,
};
