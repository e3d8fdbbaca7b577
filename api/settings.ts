import * as z from 'zod';

const NO_DATABASE =
  'Set it to your PostgreSQL address, such as postgres://wagtill:PASSWORD@localhost/wagtill';

export const databaseSetting = z.object({
  DATABASE_URL: z.string(NO_DATABASE).regex(/^postgres(ql)?:\/\//, NO_DATABASE),
});

export const serverSettings = databaseSetting.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('Use a port number').int().min(1).max(65_535).default(3000),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'Set it to the address that goes on posters and tags, such as https://shop.example.com',
    })
    .transform((url) => new URL(url).origin),
  TRUST_PROXY: z.string().default('loopback'),
});

/** Throws with a line for each setting that is missing or wrong. */
export function readSettings<Settings>(schema: z.ZodType<Settings>) {
  const { data, error } = schema.safeParse(process.env);
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
  return data;
}

/** Ends a command with the reason that it could not go on. */
export function stopWith(error: NodeJS.ErrnoException & { port?: number }): never {
  const reasons: Record<string, string> = {
    EADDRINUSE: `Port ${error.port} is in use. Stop the program that has it, or set PORT to another.`,
    ECONNREFUSED: 'PostgreSQL does not answer at DATABASE_URL. Is it running?',
  };
  console.error(reasons[error.code ?? ''] ?? (error.cause instanceof Error ? error.cause : error).message);
  process.exit(1);
}
