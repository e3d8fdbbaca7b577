import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { openPostgres } from '@/api/postgres/store';
import { startServer } from '@/dev/processes';
import { query } from '@/dev/scratch-database';
import { headersOf } from '@/domain/endpoints/endpoint';
import { stampsOn } from '@/domain/stamps';
import { refusal, test } from '../support/api-test';
import { createWorld } from '../support/world';
import { hasPrograms, ownCluster } from './own-cluster';

const until = (condition) => vi.waitUntil(condition, { timeout: 60_000, interval: 5 });

/** A shop on this database, and the production server beside it in its own process. */
async function production(url) {
  const store = await openPostgres(url);
  const world = await createWorld(store);
  world.setTime(new Date().toISOString());
  const shop = await world.openShop();
  const zoe = await shop.addMember();
  const stage = { store, shop, zoe, server: await startServer(url) };
  onTestFinished(() => stage.server.stop().then(store.close));
  stage.sell = (key) =>
    fetch(`${stage.server.url}/api/purchases`, {
      method: 'POST',
      headers: {
        ...headersOf({ token: shop.token, staffId: shop.ben.id, key }),
        'content-type': 'application/json',
      },
      body: JSON.stringify({ memberId: zoe.id, serviceId: shop.bath.id }),
    }).then((response) => response.json());
  return stage;
}

/** Sells from four tablets all through the trouble, each retrying as a queue does, and then checks the books. */
async function sellThrough({ sell, store, shop, zoe }, trouble) {
  const acknowledged = [];
  const deadline = Date.now() + 100_000;
  let [over, failures] = [false, 0];
  const tablets = Array.from({ length: 4 }, async () => {
    for (let key = randomUUID(); key && Date.now() < deadline;) {
      const { purchase } = await sell(key).catch(() => ({}));
      if (purchase) key = acknowledged.push(purchase.id) && !over && randomUUID();
      else await sleep(20, failures++);
    }
  });
  try {
    for (let round = 0; round < 3; round++) {
      const goal = acknowledged.length + 20;
      await until(() => acknowledged.length >= goal);
      await trouble();
    }
  } finally {
    over = true;
  }
  await Promise.all(tablets);

  expect(failures).toBeGreaterThan(0);
  expect((await store.purchases.find({ shopId: shop.id })).map(({ id }) => id).sort()).toEqual(
    acknowledged.sort(),
  );
  expect(stampsOn(await shop.card(zoe))).toBe(acknowledged.length);
}

test('killing the server in the middle of writes loses and doubles nothing', async ({ database }) => {
  const stage = await production(database.url);
  await sellThrough(stage, async () => {
    await stage.server.stop('SIGKILL');
    stage.server = await startServer(database.url, stage.server);
  });
});

test.skipIf(!hasPrograms)(
  'when PostgreSQL crashes under it, the server says so, recovers by itself and has lost nothing',
  async () => {
    const cluster = await ownCluster();
    onTestFinished(cluster.remove);
    const stage = await production(cluster.url);
    await sellThrough(stage, async () => {
      await cluster.crash();
      expect((await fetch(`${stage.server.url}/api/health`)).status).toBe(503);
      await cluster.start();
    });
  },
);

// The limit is below the 72 seconds that an idle connection is kept.
test(
  'SIGTERM lets a sale under way finish, then exits without waiting for its connection',
  { timeout: 65_000 },
  async ({ database }) => {
    const { store, shop, server, sell } = await production(database.url);
    let sale, exit;
    await store.transact(async (db) => {
      await db.lockShop({ id: shop.id });
      sale = sell('under-way');
      await until(
        async () =>
          (
            await query(
              database.url,
              "select 1 from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'",
              [database.name],
            )
          ).length,
      );
      exit = server.stop('SIGTERM');
      await sleep(300);
    });
    expect((await sale).purchase.totalCents).toBe(3600);
    expect(await exit).toBe(0);
  },
);

test('a stuck shop gets 503s, and holds up no other', async ({ world, shop, clinic, zoe }) => {
  const sam = await clinic.addMember('Sam');
  await world.store.transact(async (db) => {
    await db.lockShop({ id: shop.id });
    let answered = 0;
    const stuck = Array.from({ length: 40 }, () =>
      refusal(shop.sell(zoe, shop.toy)).finally(() => answered++),
    );
    await sleep(300);
    await clinic.sell(sam, clinic.toy);
    expect([await clinic.sales(), await shop.sales(), answered]).toMatchObject([[{}], [], 0]);
    expect(new Set((await Promise.all(stuck)).map(({ status }) => status))).toEqual(new Set([503]));
  });
  await shop.sell(zoe, shop.toy);
  expect(await shop.sales()).toHaveLength(1);
});

test('a pooler that refuses our settings stops the start, with the reason', async () => {
  const fields = Buffer.from('SFATAL\0C08P01\0Munsupported startup parameter: options\0\0');
  const pooler = createServer((socket) =>
    socket.once('data', () =>
      socket.end(Buffer.concat([Buffer.from([69, 0, 0, 0, fields.length + 4]), fields])),
    ),
  );
  await once(pooler.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void pooler.close());
  await expect(openPostgres(`postgres://wagtill@127.0.0.1:${pooler.address().port}/wagtill`)).rejects.toThrow(
    /PgBouncer/,
  );
});
