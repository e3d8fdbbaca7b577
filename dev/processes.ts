import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a server in a process of its own, the production build unless told otherwise, and waits for its first line. */
export async function startServer(databaseUrl: string, { port = 0, args = ['dist/api/main.js'] } = {}) {
  const PORT = String(port || (await freePort()));
  const child = spawn(process.execPath, args, {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT,
      PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await Promise.race([once(child.stdout, 'data'), exited]);
  if (child.exitCode !== null) throw new Error('The server did not start. Has "npm run build" been run?');
  return {
    pid: child.pid,
    port: Number(PORT),
    url: `http://127.0.0.1:${PORT}`,
    /** Answers with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export const LIST_READER = ['--import', 'tsx', 'api/lists/reader-main.ts'];
