import { resolve } from 'node:path';

import * as z from 'zod';

/** Made-up and real data never share a folder. */
export type DataKind = 'sample' | 'real';

const count = (fallback: number) => z.coerce.number().int().min(1).default(fallback);

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  GTFS_SOURCE: z.string().default('https://cdn.mbta.com/MBTA_GTFS.zip'),
  TRIP_UPDATES_URL: z.string().default('https://cdn.mbta.com/realtime/TripUpdates.pb'),
  ALERTS_URL: z.string().default('https://cdn.mbta.com/realtime/Alerts.pb'),
  BEACON_PILOT: z.stringbool().optional(),
  RATE_LIMIT_PER_MINUTE: count(6000),
  SIGN_IN_LIMIT_PER_MINUTE: count(10),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).optional(),
});

export type ServerSettings = ReturnType<typeof readSettings>;

export function readSettings(environment: Record<string, string | undefined>, kind: DataKind) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(
      (issue) => `The setting ${issue.path.join()} is wrong. ${issue.message}.`,
    );
    throw new Error(faults.join('\n'));
  }
  return {
    kind,
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR ?? `data/${kind}`),
    gtfsSource: env.GTFS_SOURCE,
    tripUpdatesUrl: env.TRIP_UPDATES_URL,
    alertsUrl: env.ALERTS_URL,
    beaconPilot: env.BEACON_PILOT ?? kind === 'sample',
    requestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    signInsPerMinute: env.SIGN_IN_LIMIT_PER_MINUTE,
    trustProxy: env.TRUST_PROXY === 'none' ? false : env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL ?? (kind === 'sample' ? 'warn' : 'info'),
  };
}
