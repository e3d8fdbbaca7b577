import { createInterface } from 'node:readline/promises';
import { email } from '@/domain/schemas/fields';
import { setOwnerPassword } from './auth/accounts';
import { openPostgres } from './postgres/store';
import { databaseSetting, readSettings, stopWith } from './settings';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) console.log('Password (not shown as you type):');
  // With no output, nothing is echoed.
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

async function main() {
  const address = email.safeParse(process.argv[2]).data;
  if (!address) throw new Error('Give the owner’s email: npm run owner -- name@example.com');
  const store = await openPostgres(readSettings(databaseSetting).DATABASE_URL);
  const outcome = await setOwnerPassword(store, address, await readPassword());
  console.log(
    outcome === 'created'
      ? `Created the owner account ${address}.`
      : `Reset the password of ${address} and signed its tablets out.`,
  );
  await store.close();
}

main().catch(stopWith);
