import { spawnSync } from 'node:child_process';

const STEPS = ['npm run build', 'vitest run', 'jest', 'playwright test --project e2e'];

for (const step of STEPS) {
  const { status } = spawnSync(step, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

if (!process.env.TEST_DATABASE_URL) {
  console.log('\nTEST_DATABASE_URL is not set, so everything ran on the in-memory stand-in.');
  console.log(
    'Skipped: the API suite on PostgreSQL, and test/postgres (races, crashes, stored formats, the production build).',
  );
}
