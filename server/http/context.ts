import type { IncomingMessage, ServerResponse } from 'node:http';

import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Sessions } from '../accounts/sessions';
import type { Db } from '../db/tables';
import type { PolledFeed } from '../realtime/polled-feed';
import type { AlertsSnapshot, DeparturesSnapshot } from '../realtime/snapshots';
import type { ServerSettings } from '../settings';
import type { Directory } from '../stops/directory';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** All that the routes work with. */
export interface Context {
  settings: ServerSettings;
  db: Db;
  directory: Directory;
  sessions: Sessions;
  predictions: PolledFeed<DeparturesSnapshot>;
  alerts: PolledFeed<AlertsSnapshot>;
  now: () => number;
}
