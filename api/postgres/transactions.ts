import { setImmediate } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import { together, type Transaction } from '../store';
import { busy } from '../turns';
import { dbOn } from './db';

/** A lock or a statement that timed out. */
const TIMEOUT_CODES = ['55P03', '57014'];

/**
 * A connection runs its statements in order, so the work need not wait for a write that has nothing to answer. It goes
 * on once the write is sent, and the write's reply shares a round trip with the next read or with the commit.
 */
function pipelineOn(client: PoolClient) {
  const unconfirmed: Promise<unknown>[] = [];
  const db = dbOn(client, async (write) => {
    unconfirmed.push(write);
    // One that could not even be sent has failed by then, and must stop the work: PostgreSQL knows nothing of it.
    await Promise.race([write, setImmediate()]);
  });
  return { db, confirmWrites: () => together(unconfirmed.splice(0)) };
}

const pipelines = new WeakMap<PoolClient, ReturnType<typeof pipelineOn>>();

export async function inTransaction<Result>(
  pool: Pool,
  begin: string,
  work: (db: Transaction) => Promise<Result>,
) {
  const client = await pool.connect();
  const pipeline = pipelines.get(client) ?? pipelineOn(client);
  pipelines.set(client, pipeline);
  async function workAndCommit() {
    const [, result] = await together([client.query(begin), work(pipeline.db)]);
    await client.query('commit');
    return result;
  }

  let broken = false;
  try {
    // After a failed write PostgreSQL refuses reads, and answers a commit by rolling back. The write's error is the cause.
    return await workAndCommit().finally(pipeline.confirmWrites);
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw TIMEOUT_CODES.includes((error as { cause?: { code: string } }).cause?.code ?? '') ? busy() : error;
  } finally {
    client.release(broken);
  }
}
