import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { openPostgres } from '@/api/postgres/store';
import { tables } from '@/api/postgres/tables';
import { sha256 } from '@/api/secrets';
import { clientOf } from '@/dev/client';
import { TEST_LOGIN } from '@/dev/fixed-owner';
import { query, scratchDatabase } from '@/dev/scratch-database';
import { authApi } from '@/domain/endpoints/auth';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { recordsApi } from '@/domain/endpoints/records';
import { salesApi } from '@/domain/endpoints/sales';
import { shopApi } from '@/domain/endpoints/shop';
import { staffApi } from '@/domain/endpoints/staff';
import { applyToLedger } from '@/domain/ledger';
import { createHttp } from '@/services/http';
import { createQueue } from '@/services/queue';
import { refusal, test } from '../support/api-test';
import { fetchFrom, mapStorage } from '../support/tablet-parts';
import { createWorld } from '../support/world';
import { hasPrograms, pgProgram } from './own-cluster';

async function restored(fill) {
  const database = await scratchDatabase();
  await fill(database.url);
  const store = await openPostgres(database.url);
  onTestFinished(() => store.close().then(database.drop));
  return createWorld(store);
}

// These files are what release 1.0 stored. Never make them again: every later release must open them as they are.
test('a database and a tablet’s queue of format 1 open whole', async () => {
  const dump = readFileSync('test/fixtures/format-1/database.sql', 'utf8');
  const storage = mapStorage(
    Object.entries(JSON.parse(readFileSync('test/fixtures/format-1/queue.json', 'utf8'))),
  );
  const world = await restored((url) => query(url, dump));
  const keys = new Set(
    (await Promise.all(Object.keys(tables).map((name) => world.store[name].find({}))))
      .flat()
      .map((row) => row.id ?? row.shopId),
  );
  expect(
    [...dump.matchAll(/^INSERT INTO public.*? VALUES \('(.*?)'/gm)].filter(([, id]) => !keys.has(id)),
  ).toEqual([]);

  const { token } = await world.stranger(authApi.signIn, { body: TEST_LOGIN });
  const tablet = clientOf(world.app, { token });
  const member = async () => (await tablet(membersApi.search, { query: { q: 'nala' } })).items[0];
  const http = createHttp({ serverUrl: '', fetch: fetchFrom(world.app), listen: () => () => undefined });
  const send = ({ call, key, staffId }) => http(call, { token, key, staffId });
  const queue = createQueue({
    shopId: (await tablet(shopApi.get)).id,
    storage,
    send,
    cacheReply: () => undefined,
    whenPersisted: async () => undefined,
  });
  await queue.load();
  const [visit] = (await member()).visits;
  expect(visit).toMatchObject({ serviceName: 'Bath', priceCents: 4000, memberDiscountPct: 10 });
  expect(Object.keys((await member()).lastBought)).toContain(visit.serviceId);
  await world.store.services.update({ name: 'Full groom' }, { priceCents: 9000 });

  const card = { count: 8, freeEarned: 0, freeUsed: 0 };
  const waiting = queue.state.getState().items.filter(({ refusal }) => !refusal);
  expect(waiting.map(({ change }) => change).reduce(applyToLedger, await member()).stampCard).toEqual(card);
  await queue.run();
  expect((await member()).stampCard).toEqual(card);
  expect(queue.state.getState().items).toMatchObject([
    { label: 'No-show: Bath for Nala (Willow member)', refusal: expect.any(String) },
  ]);
  const sales = (await tablet(salesApi.day, { query: { date: '2027-01-12' } })).items;
  expect(
    sales
      .map(({ itemName, chargedCents, voidedAt }) => `${itemName} ${voidedAt ? 'undone' : chargedCents}`)
      .sort(),
  ).toEqual(['Bath 3600', 'Full groom 5400', 'Salmon kibble undone']);
  expect(sales).toContainEqual(
    expect.objectContaining({
      unitPriceCents: 6000,
      discountPct: 10,
      petName: 'Nala',
      bookingId: null,
      check: null,
    }),
  );
});

test('a format 1 member of two shops, who has left a third, keeps their card, tag and records', async () => {
  const read = (name) => readFileSync(`test/fixtures/format-1/${name}`, 'utf8');
  const { app, store } = await restored((url) => query(url, read('database.sql') + read('three-shops.sql')));
  const me = clientOf(app, JSON.parse(read('cards.json')).state.cards[0]);
  expect((await me(meApi.shops)).items.map(({ shop }) => `${shop.name} ${shop.country}`)).toEqual([
    'first GB',
    'second GB',
  ]);
  const [, pochi] = (await me(meApi.profile)).pets;

  for (const token of ['first', 'second']) {
    const owner = clientOf(app, {
      token,
      staffId: (await clientOf(app, { token })(staffApi.list)).items[0].id,
    });
    for (const q of ['ぽち', '07700 900123', pochi.tagCode])
      expect((await owner(membersApi.search, { query: { q } })).items, q).toMatchObject([
        { pets: [{ name: 'Truffle' }, { breed: 'Shiba' }] },
      ]);
    expect((await owner(recordsApi.notes, { params: pochi })).items).toMatchObject([
      { text: `Seen at ${token}`, staffName: 'Ana' },
    ]);
    expect((await owner(recordsApi.inCare)).items).toHaveLength(Number(token === 'second'));
  }
  expect(await store.pets.find({ shopId: (await store.shops.first({ name: 'left' })).id })).toMatchObject([
    { ...pochi, breed: null },
  ]);
});

test.skipIf(!hasPrograms)(
  'a backup made with pg_dump restores to a shop that carries on, once it signs in again',
  async ({ database, shop, zoe }) => {
    await shop.sell(zoe, shop.bath);
    const folder = mkdtempSync(join(tmpdir(), 'wagtill-backup-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    await pgProgram('pg_dump', ['--format=custom', '--file=wagtill.dump', database.url], { cwd: folder });
    const { app, store } = await restored((url) =>
      pgProgram('pg_restore', ['--no-owner', `--dbname=${url}`, 'wagtill.dump'], { cwd: folder }),
    );
    expect((await refusal(clientOf(app, shop)(shopApi.get))).status).toBe(401);

    await query(database.url, 'vacuum (full, freeze)');
    const original = await openPostgres(database.url);
    await store.sessions.insert(
      await original.sessions.first({ tokenHash: sha256(shop.token) }).finally(original.close),
    );
    expect(
      (await shop.sell(zoe, shop.bath, {}, clientOf(app, { token: shop.token, staffId: shop.ben.id })))
        .stampCard.count,
    ).toBe(2);
  },
);

test('a database, a queue, a card, a tag and a calendar of format 2 open whole', async () => {
  const fixture = (name) => readFileSync(`test/fixtures/format-2/${name}`, 'utf8');
  const world = await restored((url) => query(url, fixture('database.sql')));
  const [card] = JSON.parse(fixture('cards.json')).state.cards;
  const { token } = await world.stranger(authApi.signIn, { body: TEST_LOGIN });
  const http = createHttp({ serverUrl: '', fetch: fetchFrom(world.app), listen: () => () => undefined });
  const queue = createQueue({
    shopId: card.shopId,
    storage: mapStorage(Object.entries(JSON.parse(fixture('queue.json')))),
    send: ({ call, key, staffId }) => http(call, { token, key, staffId }),
    cacheReply: () => undefined,
    whenPersisted: async () => true,
  });
  await queue.load();
  expect(queue.state.getState().items).toHaveLength(3);
  await queue.run();
  expect(queue.state.getState().items).toEqual([]);
  expect(await world.stranger(meApi.card, { token: card.token, params: card })).toMatchObject({
    stampCard: { count: 1 },
    pets: [{ name: 'Nala' }, { name: 'Spare' }],
  });
  expect((await world.stranger(membersApi.search, { token, query: {} })).items).toHaveLength(5);
  for (const link of JSON.parse(fixture('links.json')))
    expect((await world.app.inject(link)).body).toContain('Nala');
});
