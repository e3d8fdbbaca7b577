import { defineConfig } from 'vitest/config';

const project = (name, include, env = {}) => ({ extends: true, test: { name, include, env } });

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      project('domain', ['test/domain/*.test.ts']),
      project('queue', ['test/queue/*.test.ts']),
      project('api in memory', ['test/api/*.test.ts']),
      ...(process.env.TEST_DATABASE_URL
        ? [project('api on PostgreSQL', ['test/{api,postgres}/*.test.ts'], { TEST_STORE: 'postgres' })]
        : []),
    ],
  },
});
