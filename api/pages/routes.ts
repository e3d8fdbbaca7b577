import type { FastifyInstance, FastifyReply } from 'fastify';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { describeFault } from '../http/errors';
import type { ServerDeps } from '../server-deps';
import { foundPetPage, UNKNOWN_TAG_PAGE } from './found-pet';
import { ENDED_OFFER_PAGE, offerPage } from './offer';
import { publicPage } from './page';

const PAGES = [
  { path: 't', find: foundPetPage, missing: UNKNOWN_TAG_PAGE, perMinute: LIMITS.tagLookupsPerMinute },
  { path: 'offer', find: offerPage, missing: ENDED_OFFER_PAGE, perMinute: LIMITS.publicReadsPerMinute },
];

const TRY_AGAIN_PAGE = publicPage('Please try again in a minute', 'This page can’t be shown just now.');

const sendPage = (reply: FastifyReply, status: number, page: string) =>
  reply.status(status).type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page);

/** The pages for strangers. They are plain HTML, so that they open at once on any phone. */
export async function servePages(app: FastifyInstance, deps: ServerDeps) {
  app.setErrorHandler((error, request, reply) => {
    if (!(error instanceof Refusal)) request.log.error(describeFault(error), 'A public page failed');
    return sendPage(reply, error instanceof Refusal ? error.status : 500, TRY_AGAIN_PAGE);
  });
  for (const { path, find, missing, perMinute } of PAGES)
    app.get<{ Params: { shopKey: string; subject: string } }>(
      `/${path}/:shopKey/:subject`,
      { schema: { hide: true }, config: { rateLimit: { max: perMinute, timeWindow: '1 minute' } } },
      async ({ params }, reply) => {
        const page = await find(deps, params.shopKey, params.subject);
        return sendPage(reply, page ? 200 : 404, page ?? missing);
      },
    );
}
