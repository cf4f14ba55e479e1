import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { SERVER_LIMITS } from '../limits';
import type { ServerSettings } from '../settings';
import type { Api } from './context';
import { NOT_FOUND, refuseUnreadable, sendError } from './errors';
import { compileValidator } from './validation';

/** A smaller answer fits in a connection's first burst of packets, so compressing it saves no time. */
const COMPRESS_FROM_BYTES = 14_000;

const CONTENT_POLICY = {
  'default-src': ["'self'"],
  // react-native-web writes style tags as it runs.
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:'],
  'media-src': ["'self'", 'data:', 'blob:'],
  'base-uri': ["'none'"],
  'frame-ancestors': ["'none'"],
};

/** A server with no routes yet: validation, errors, logging, security headers, caching and compression. */
export async function createApi({ logLevel, trustProxy }: Pick<ServerSettings, 'logLevel' | 'trustProxy'>) {
  const api: Api = Fastify({
    logger: { level: logLevel, base: null },
    // Fastify's own lines carry the address and the URL, which gives away a rider's position or search.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: SERVER_LIMITS.bodyBytes,
    requestTimeout: 30_000,
    trustProxy,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadable,
    routerOptions: { maxParamLength: 1000 },
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(compileValidator);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(NOT_FOUND, request, reply));

  // Clients label even an empty POST or DELETE as JSON, or as a form.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  api.addHook('onRequest', (_request, reply, done) => {
    // A browser may keep an answer, but asks whether it still holds. Shared caches keep nothing.
    reply.raw.setHeader('cache-control', 'private, no-cache');
    done();
  });
  api.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    api.log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });

  await api.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY } });
  await api.register(etag, { weak: true });
  await api.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } },
  });
  return api;
}
