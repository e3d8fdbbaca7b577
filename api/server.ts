import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { SERVER_TIME_HEADER } from '@/domain/endpoints/endpoint';
import { LIMITS } from '@/domain/limits';
import { sendError } from './http/errors';
import { createLimits, tooManyTries } from './http/limits';
import { registerRoutes } from './http/register';
import { setSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { servePages } from './pages/routes';
import { schedulePushes } from './reminders/schedule';
import { routes } from './routes';
import type { ServerDeps } from './server-deps';

export interface ServerOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  /** The folder of the web build, to serve beside the API. */
  webRoot?: string;
  /** Origins of web apps that are served from somewhere else. */
  appOrigins?: string[];
}

export async function buildServer(deps: ServerDeps, { webRoot, appOrigins, ...options }: ServerOptions = {}) {
  const app = Fastify({
    trustProxy: 'loopback',
    ...options,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.addHook('onRequest', (request, reply, done) => {
    // no-store also keeps clinical records out of the device's HTTP cache.
    if (request.url.startsWith('/api/'))
      reply.header(SERVER_TIME_HEADER, deps.clock()).header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  if (appOrigins) {
    await app.register(cors, {
      origin: appOrigins,
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER],
      maxAge: 600,
    });
  }
  await app.register(cookie);
  await app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: tooManyTries,
  });
  app.decorate('limits', createLimits());

  if (deps.push) schedulePushes(app, deps);
  await registerRoutes(app, deps, routes);
  await app.register((scope) => servePages(scope, deps));
  await app.register((scope) => serveWebApp(scope, webRoot));

  return app;
}
