import AsyncLock from 'async-lock';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Store, Transaction } from '../store';
import { inTurn } from '../turns';
import { backfill } from './backfill';
import { dbOn } from './db';
import { endSignInsIfRestored } from './restore';
import { inTransaction } from './transactions';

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
    await endSignInsIfRestored(db);
  } finally {
    await client.end();
  }
}

/** Brings the database up to date and opens it. */
export async function openPostgres(connectionString: string): Promise<Store> {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    // An instance that hangs while it holds a shop's lock must not stop the others for long.
    idle_in_transaction_session_timeout: 30_000,
    max: 20,
    lock_timeout: 4000,
    statement_timeout: 20_000,
    query_timeout: 25_000,
    keepAlive: true,
    // Queries that are started together share one round trip.
    pipeline: true,
    // The default page cost is a spinning disk's, and makes a day's diary scan every member and pet.
    options: '-c timezone=UTC -c datestyle=ISO -c random_page_cost=1.1',
  });
  // When PostgreSQL restarts, the query under way fails and the pool reconnects. Unheard, these events would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  try {
    await pool.query('select');
    await applyMigrations(connectionString);
  } catch (error) {
    await pool.end();
    throw /unsupported startup parameter/.test(String(error))
      ? new Error('DATABASE_URL leads to a pooler such as PgBouncer. Give PostgreSQL’s own address.')
      : error;
  }

  const writers = new AsyncLock({ maxPending: 500, timeout: 6000 });
  const write = <Result>(work: (db: Transaction) => Promise<Result>) => inTransaction(pool, 'begin', work);

  return {
    ...dbOn(pool),
    transact: (work, line) => (line ? inTurn(writers, line, () => write(work)) : write(work)),
    snapshot: (work) => inTransaction(pool, 'begin isolation level repeatable read read only', work),
    close: () => pool.end(),
  };
}
