import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg, { type PoolClient } from 'pg';
import type { Store, Transaction } from '../store';
import { backfill } from './backfill';
import { dbOn } from './db';

const MIGRATIONS_FOLDER = 'api/postgres/migrations';

async function applyMigrations(connectionString: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    // Instances that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('wagtill migrations'))");
    const db = drizzle({ client, casing: 'snake_case' });
    await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
    await backfill(db);
  } finally {
    await client.end();
  }
}

/** Brings the database up to date and opens it. */
export async function openPostgres(connectionString: string): Promise<Store> {
  await applyMigrations(connectionString);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    // An instance that hangs while it holds a shop's lock must not stop the others for long.
    idle_in_transaction_session_timeout: 30_000,
    options: '-c timezone=UTC -c datestyle=ISO',
  });
  // When PostgreSQL restarts, the query under way fails and the pool reconnects. Unheard, these events would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const dbByClient = new WeakMap<PoolClient, Transaction>();

  async function within<Result>(begin: string, work: (db: Transaction) => Promise<Result>) {
    const client = await pool.connect();
    const records = dbByClient.get(client) ?? dbOn(client);
    dbByClient.set(client, records);
    let broken = false;
    try {
      await client.query(begin);
      const result = await work(records);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    ...dbOn(pool),
    transact: (work) => within('begin', work),
    snapshot: (work) => within('begin isolation level repeatable read read only', work),
    close: () => pool.end(),
  };
}
