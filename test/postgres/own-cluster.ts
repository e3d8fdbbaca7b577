import { execFile, execFileSync } from 'node:child_process';
import { chmodSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '@/dev/processes';

const run = promisify(execFile);

const folder = await run('pg_config', ['--bindir']).then(
  ({ stdout }) => stdout.trim(),
  () => '',
);

/** Whether PostgreSQL's own programs are on this machine. */
export const hasPrograms = existsSync(join(folder, 'initdb'));

export const pgProgram = (name, args, options) => run(join(folder, name), args, options);

/** A PostgreSQL server of the test's own, which it may crash without troubling anyone. */
export async function ownCluster() {
  const home = mkdtempSync(join(tmpdir(), 'wagtill-pg-'));
  const port = await freePort();
  // PostgreSQL will not run as root.
  const user = process.getuid() === 0 ? { uid: Number(execFileSync('id', ['-u', 'nobody'])) } : {};
  if (user.uid) chmodSync(home, 0o777);
  const control = (...args) =>
    pgProgram(
      'pg_ctl',
      ['-D', 'data', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k ${home}`, '-w', ...args],
      { ...user, cwd: home },
    );
  await pgProgram(
    'initdb',
    ['-D', 'data', '-U', 'wagtill', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    { ...user, cwd: home },
  );
  await control('start');
  return {
    url: `postgres://wagtill@127.0.0.1:${port}/postgres`,
    start: () => control('start'),
    crash: () => control('stop', '-m', 'immediate'),
    remove: () => control('stop', '-m', 'immediate').finally(() => rmSync(home, { recursive: true })),
  };
}
