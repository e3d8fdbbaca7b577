import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './api/postgres/schema',
  out: './api/postgres/migrations',
});
