import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import serveStatic from '@fastify/static';

import type { LatLon } from '../../src/core/utils/geometry';
import type { Api } from './context';

export interface WebApp {
  folder: string;
  /** Given only for the sample, where it starts the simulated walker. */
  sampleStart?: LatLon;
}

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

export async function serveWebApp(api: Api, { folder, sampleStart }: WebApp): Promise<void> {
  const indexPath = join(folder, 'index.html');
  if (!existsSync(indexPath))
    throw new Error(`The web app is not in ${folder}. Run npm run build:web first.`);
  const meta = sampleStart
    ? `<meta name="sample-start" content="${sampleStart.lat},${sampleStart.lon}">`
    : '';

  for (const url of ['/', '/index.html']) {
    api.get(url, { schema: { hide: true } }, (_request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .send(readFileSync(indexPath, 'utf8').replace('</head>', `${meta}</head>`)),
    );
  }
  await api.register(serveStatic, {
    root: folder,
    index: false,
    cacheControl: false,
    setHeaders: (response, path) => {
      if (HASHED_NAME.test(path)) response.setHeader('cache-control', 'public, max-age=31536000, immutable');
    },
  });
}
