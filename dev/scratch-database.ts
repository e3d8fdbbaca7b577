import { randomBytes } from 'node:crypto';
import pg from 'pg';

export async function query(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A throw-away database, for a test or a benchmark. */
export async function scratchDatabase(server = process.env.TEST_DATABASE_URL) {
  if (!server)
    throw new Error('Set TEST_DATABASE_URL to a PostgreSQL server where databases may be created.');
  const name = `wagtill_test_${randomBytes(6).toString('hex')}`;
  await query(server, `create database ${name} encoding 'UTF8' template template0`);
  const url = new URL(server);
  url.pathname = name;
  return { name, url: url.href, drop: () => query(server, `drop database ${name} with (force)`) };
}
