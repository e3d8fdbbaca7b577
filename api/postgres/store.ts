import AsyncLock from 'async-lock';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg, { type PoolClient } from 'pg';
import { type Store, together, type Transaction } from '../store';
import { busy, inTurn } from '../turns';
import { backfill } from './backfill';
import { dbOn } from './db';
import { endSignInsIfRestored } from './restore';

/** A lock or a statement that timed out. */
const TIMEOUT_CODES = ['55P03', '57014'];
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
    options: '-c timezone=UTC -c datestyle=ISO',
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
  const dbByClient = new WeakMap<PoolClient, Transaction>();

  async function within<Result>(begin: string, work: (db: Transaction) => Promise<Result>) {
    const client = await pool.connect();
    const records = dbByClient.get(client) ?? dbOn(client);
    dbByClient.set(client, records);
    let broken = false;
    try {
      const [, result] = await together([client.query(begin), work(records)]);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw TIMEOUT_CODES.includes((error as { cause?: { code: string } }).cause?.code ?? '')
        ? busy()
        : error;
    } finally {
      client.release(broken);
    }
  }

  return {
    ...dbOn(pool),
    transact: (work, line) =>
      line ? inTurn(writers, line, () => within('begin', work)) : within('begin', work),
    snapshot: (work) => within('begin isolation level repeatable read read only', work),
    close: () => pool.end(),
  };
}
