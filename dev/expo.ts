import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

async function checkFree(port: number, host: string) {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop the program that has it, or set APP_PORT to another.`);
  });
  await once(probe.close(), 'close');
}

/** Runs Expo's dev server, with no network, for as long as this process lives. Resolves once it answers. */
export async function startExpo({ host, port, apiUrl }: { host: string; port: number; apiUrl: string }) {
  await checkFree(port, host);
  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--port',
      String(port),
      host === 'localhost' ? '--localhost' : '--lan',
    ],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => false))) await sleep(200);
}
