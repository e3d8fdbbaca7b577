import { openPostgres } from '@/api/postgres/store';
import { randomCode } from '@/api/secrets';
import { buildServer } from '@/api/server';
import { type ServerDeps, systemClock } from '@/api/server-deps';
import { stopWith } from '@/api/settings';
import { writePublicFiles } from '@/scripts/public-files';
import { DEMO_CODE, seedDemo } from './demo/seed';
import { startExpo } from './expo';
import { FIXED_TOKEN, fixedOwner, refuseLiveDatabase, TEST_LOGIN } from './fixed-owner';
import { createMemoryStore } from './memory-store';
import { LIST_READER } from './processes';

const {
  DATABASE_URL,
  HOST = 'localhost',
  PORT = '3000',
  APP_PORT = '8081',
  PUBLIC_URL = `http://${HOST}:${PORT}`,
} = process.env;
const [mode, type = 'groomer'] = process.argv.slice(2);

async function demoLines(deps: ServerDeps) {
  if (type !== 'groomer' && type !== 'clinic')
    throw new Error('The demos are "npm run demo" and "npm run demo -- clinic".');
  const { shop, staff, memberLink } = await seedDemo(deps, FIXED_TOKEN, type);
  return [
    `PINs       ${staff.map(({ name, role, pin }) => `${pin} ${name} (${role})`).join(', ')}`,
    `A code     ${DEMO_CODE}`,
    `Join page  ${shop.joinUrl}`,
    `A member   ${memberLink}`,
    type === 'groomer' ? 'A clinic   npm run demo -- clinic' : 'A groomer  npm run demo',
  ];
}

async function main() {
  // The demo is always made afresh, so that its diary is around now and no database is filled with it.
  const inMemory = !DATABASE_URL || mode === 'demo';
  if (!inMemory) await refuseLiveDatabase(DATABASE_URL);
  const store = inMemory ? createMemoryStore() : await openPostgres(DATABASE_URL);
  const deps: ServerDeps = {
    store,
    signIn: await fixedOwner(store),
    clock: systemClock,
    randomDigits: randomCode,
    listReader: LIST_READER,
    push: { send: async (_, title, body) => console.log(`Push: ${title}: ${body}`) },
    publicUrl: new URL(PUBLIC_URL).origin,
  };
  const counter = `http://localhost:${APP_PORT}`;
  const apiUrl = `http://${HOST}:${PORT}`;
  const appUrl = `http://${new URL(PUBLIC_URL).hostname}:${APP_PORT}`;
  const lines = mode === 'demo' ? await demoLines(deps) : [];
  const app = await buildServer(deps, {
    logger: { level: 'warn' },
    appOrigins: [counter, `http://127.0.0.1:${APP_PORT}`, appUrl],
  });
  // In production one address serves both. Here Expo has the screens that the server's links lead to.
  for (const screen of ['/join/*', '/link/*', '/card', '/card/*'])
    app.get(screen, (request, reply) => reply.redirect(appUrl + request.url));
  await app.listen({ host: HOST, port: Number(PORT) });
  await writePublicFiles();
  await startExpo({ host: HOST, port: Number(APP_PORT), apiUrl });

  const about = [
    `Wagtill    ${counter}`,
    `API        ${apiUrl}/api, ${inMemory ? 'in memory' : 'on PostgreSQL'}`,
    `Email      ${TEST_LOGIN.email}`,
    `Password   ${TEST_LOGIN.password}`,
  ];
  console.log(['', ...about, ...lines, '', 'Ctrl-C stops everything.', ''].join('\n  '));
}

main().catch(stopWith);
