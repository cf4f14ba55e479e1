import * as z from 'zod';

export const settingsSchema = z.object({
  verbosity: z.enum(['short', 'full']),
  haptics: z.boolean(),
  units: z.enum(['ft', 'm']),
  beaconAlerts: z.boolean(),
  /** Clues are read as the rider walks, with no press. */
  autoRead: z.boolean().default(true),
  /** The filter on Arrivals. */
  savedRoutesOnly: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  verbosity: 'full',
  haptics: true,
  units: 'ft',
  beaconAlerts: true,
  autoRead: true,
  savedRoutesOnly: false,
};
