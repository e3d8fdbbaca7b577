import { test as base } from 'vitest';
import { openPostgres } from '@/api/postgres/store';
import { createMemoryStore } from '@/dev/memory-store';
import { scratchDatabase } from '@/dev/scratch-database';
import { createWorld } from './world';

/** Gives each test its own server and shop, on whichever store this run is for. */
export const test = base.extend({
  database: [
    async ({}, provide) => {
      const database = process.env.TEST_STORE === 'postgres' ? await scratchDatabase() : null;
      await provide(database);
      await database?.drop();
    },
    { scope: 'file' },
  ],
  world: async ({ database }, provide) => {
    const store = database ? await openPostgres(database.url) : createMemoryStore();
    const world = await createWorld(store);
    await provide(world);
    await world.app.close();
    await store.close();
  },
  shop: async ({ world }, provide) => provide(await world.openShop()),
  clinic: async ({ world }, provide) =>
    provide(await world.openShop({ type: 'clinic', name: 'Willow Lane Vets' })),
  zoe: async ({ shop }, provide) => provide(await shop.join()),
});

/** The refusal that a call ends in. It throws if the call succeeds. */
export const refusal = (call) =>
  call.then(
    () => Promise.reject(new Error('Expected a refusal')),
    ({ status, code, message, fields }) => ({ status, code, message, fields }),
  );
