import rateLimit from '@fastify/rate-limit';

import { openSessions } from './accounts/sessions';
import type { FeedPlans } from './adapters/mbta/live-feeds';
import type { Store } from './db/store';
import { identifyCaller, requireRole } from './http/access';
import type { Api, Context } from './http/context';
import { createApi } from './http/create-api';
import { serveOpenApi } from './http/openapi';
import { perCaller } from './http/rate-limits';
import { serveWebApp, type WebApp } from './http/web-app';
import { PolledFeed } from './realtime/polled-feed';
import { accountRoutes } from './routes/account';
import { authRoutes } from './routes/auth';
import { clueRoutes } from './routes/clues';
import { healthRoutes } from './routes/health';
import { moderationRoutes } from './routes/moderation';
import { realtimeRoutes } from './routes/realtime';
import { stopRoutes } from './routes/stops';
import type { ServerSettings } from './settings';
import { Directory } from './stops/directory';

const LIMITED_ROUTES = [stopRoutes, realtimeRoutes, clueRoutes, moderationRoutes, authRoutes, accountRoutes];

export interface ServiceParts {
  settings: ServerSettings;
  store: Store;
  feeds: FeedPlans;
  web?: WebApp;
  now?: () => number;
}

/** The whole backend, not yet listening. Closing it stops the feeds and closes the store. */
export async function createService({
  settings,
  store,
  feeds,
  web,
  now = Date.now,
}: ServiceParts): Promise<Api> {
  const context: Context = {
    settings,
    now,
    db: store.db,
    directory: new Directory(store, settings.beaconPilot),
    sessions: await openSessions(store.db, now),
    predictions: new PolledFeed(feeds.predictions, now),
    alerts: new PolledFeed(feeds.alerts, now),
  };
  // Loading holds up all else, so it comes before the feeds' timeouts start. With no stops yet it is refused.
  await context.directory.catalog().catch(() => undefined);
  const api = await createApi(settings);
  await api.register(rateLimit, { global: false });
  await serveOpenApi(api);
  healthRoutes(api, context);
  if (web) await serveWebApp(api, web);
  await api.register(async (scope: Api) => {
    scope.decorateRequest('caller', null);
    scope.addHook('onRequest', identifyCaller(context.sessions));
    scope.addHook('onRequest', perCaller(scope, settings.requestsPerMinute));
    scope.addHook('onRequest', requireRole);
    for (const addRoutes of LIMITED_ROUTES) addRoutes(scope, context);
  });

  const polled = [context.predictions, context.alerts];
  api.addHook('onListen', async () => polled.forEach((feed) => feed.start(api.log)));
  api.addHook('preClose', async () => polled.forEach((feed) => feed.stop()));
  api.addHook('onClose', store.close);
  return api;
}
