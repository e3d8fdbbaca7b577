import { authApi } from '@/domain/endpoints/auth';
import { Refusal } from '@/domain/refusal';
import { nameKey } from '../http/idempotency';
import { OK, route } from '../http/route';
import { inTurn } from '../turns';

export const authRoutes = [
  route(authApi.health, async ({ deps }) => {
    await deps.store.shops.find({}, { only: ['id'], limit: 1 }).catch(() => {
      throw new Refusal(503, 'store_down', 'The database is not answering.');
    });
    return OK;
  }),

  route(authApi.openApi, ({ reply }) => reply.server.swagger()),

  route(authApi.findWrite, async ({ deps }, { params: { id } }) => ({
    saved: Boolean(await deps.store.usedKeys.first({ key: { in: [id, nameKey(id)] } })),
  })),

  route(authApi.signIn, async ({ deps, reply: { request, server } }, { body }) => {
    // A try counts until it turns out right, so that many at once cannot slip through.
    const who = `${request.ip} ${body.email}`;
    await server.limits.signIns.count(who);
    const token = await inTurn(server.limits.passwordChecks, request.ip, () =>
      deps.signIn.signIn(body.email, body.password),
    );
    if (!token) throw new Refusal(401, 'wrong_password', 'That email and password don’t match.');
    await server.limits.signIns.forget(who);
    return { token };
  }),

  route(authApi.signOut, async ({ deps, token }) => {
    await deps.signIn.signOut(token);
    return OK;
  }),
];
