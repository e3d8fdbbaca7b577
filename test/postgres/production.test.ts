import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished } from 'vitest';
import { SHOPS } from '@/dev/demo/cast';
import { FIXED_TOKEN, fixedOwner, TEST_LOGIN } from '@/dev/fixed-owner';
import { startServer } from '@/dev/processes';
import { test } from '../support/api-test';

const node = (args, env, input) =>
  spawnSync(process.execPath, args, { env: { PATH: process.env.PATH, ...env }, input, encoding: 'utf8' });

test('the production bundles hold nothing from dev/', () => {
  const bundles = readdirSync('dist', { recursive: true }).filter((name) => name.endsWith('.js'));
  expect(bundles).toEqual(
    expect.arrayContaining(['api/main.js', expect.stringContaining('web/all-routes-')]),
  );
  for (const name of bundles) {
    const code = readFileSync(`dist/${name}`, 'utf8');
    expect(
      [FIXED_TOKEN, ...Object.values(TEST_LOGIN), SHOPS.groomer.name, 'createMemoryStore', '// dev/'].filter(
        (trace) => code.includes(trace),
      ),
      name,
    ).toEqual([]);
  }
});

test('the owner command makes an account that signs in, and the test login and fixed token do not', async ({
  world,
  database,
}) => {
  await fixedOwner(world.store);
  const server = await startServer(database.url);
  onTestFinished(() => server.stop());
  const owner = (password) =>
    node(['--import', 'tsx', 'api/owner.ts', 'Ana@Example.com'], { DATABASE_URL: database.url }, password);
  const signIn = async (body) =>
    (
      await fetch(`${server.url}/api/auth/sign-in`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      })
    ).status;

  expect(owner('short\n')).toMatchObject({ status: 1, stderr: 'A password has 10 to 200 characters.\n' });
  expect(owner('crème brûlée 42\r\n')).toMatchObject({
    status: 0,
    stdout: 'Created the owner account ana@example.com.\n',
  });
  expect(await signIn({ email: 'ana@example.com', password: 'crème brûlée 42'.normalize('NFD') })).toBe(200);
  expect(await signIn(TEST_LOGIN)).toBe(401);
  expect(
    (await fetch(`${server.url}/api/shop`, { headers: { authorization: `Bearer ${FIXED_TOKEN}` } })).status,
  ).toBe(401);
  expect(
    node(['dist/api/main.js'], { DATABASE_URL: database.url, PORT: server.port, PUBLIC_URL: server.url })
      .stderr,
  ).toContain(`Port ${server.port} is in use`);
  expect(node(['dist/api/main.js'], { DATABASE_URL: database.url })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^PUBLIC_URL: /),
  });
  expect(node(['--import', 'tsx', 'dev/main.ts'], { DATABASE_URL: database.url })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('has real owners'),
  });
});

test('without DATABASE_URL the server stops with a clear message', () => {
  expect(node(['dist/api/main.js'])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^DATABASE_URL: Set it to your PostgreSQL address/),
  });
});
