import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '@/domain/refusal';

/** Serves the web build. Any address that is not the API's or a file's is a screen of the app. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined) {
  if (root) {
    await app.register(fastifyStatic, { root, preCompressed: true });
    app.addHook('onSend', async (request, reply) => {
      // These files have a hash in their names.
      if (reply.statusCode === 200 && /^\/(_expo|assets)\//.test(request.url))
        reply.header('cache-control', 'public, max-age=31536000, immutable');
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' && !request.url.startsWith('/api/') && !/^[^?]*\./.test(request.url);
    if (!root || !isScreen) throw notFound('Address');
    return reply.sendFile('index.html');
  });
}
