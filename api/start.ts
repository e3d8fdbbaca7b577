import { resolve } from 'node:path';
import { createAccounts } from './auth/accounts';
import { openPostgres } from './postgres/store';
import type { PushSender } from './reminders/push-sender';
import { randomCode } from './secrets';
import { buildServer } from './server';
import { systemClock } from './server-deps';
import { readSettings, serverSettings } from './settings';

/** The production server: PostgreSQL, real accounts and the web build. */
export async function start(push?: PushSender) {
  const { DATABASE_URL, HOST, PORT, PUBLIC_URL, TRUST_PROXY } = readSettings(serverSettings);
  const store = await openPostgres(DATABASE_URL);
  const app = await buildServer(
    {
      store,
      signIn: createAccounts(store, systemClock),
      clock: systemClock,
      randomDigits: randomCode,
      push,
      listReader: ['dist/api/lists/reader-main.js'],
      publicUrl: PUBLIC_URL,
    },
    // Below this level Fastify logs each address, and those hold join tokens and searches.
    { logger: { level: 'warn' }, trustProxy: TRUST_PROXY, webRoot: resolve('dist/web') },
  );
  await app.listen({ host: HOST, port: PORT });

  /** Finishes the requests under way. Their connections would then stay open, and hold up the exit, for over a minute. */
  async function drain() {
    setInterval(() => app.server.closeIdleConnections(), 100);
    await app.close();
    await store.close();
    process.exit(0);
  }
  process.once('SIGTERM', drain).once('SIGINT', drain);
  console.log(`Wagtill is listening on ${HOST}:${PORT}. Join links point to ${PUBLIC_URL}`);
}
