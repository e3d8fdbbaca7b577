import * as fc from 'fast-check';
import { expect, onTestFinished, vi } from 'vitest';
import { routes } from '@/api/routes';
import { test } from '../support/api-test';
import { credentialsFor, furnish, inject, nameOf, RULES } from '../support/route-rules';

const AWKWARD = [
  null,
  undefined,
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  '%',
  '\\',
  "'; --",
  'x'.repeat(6000),
  '🐕'.repeat(40),
  'constructor',
  true,
  [],
  {},
  [[]],
  { in: [] },
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  999_999_999,
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '2027-13-45T25:61:61Z',
  '0000-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  '00000000-0000-0000-0000-000000000000',
];

const pathsIn = (value, path = []) => [
  ...(path.length > 1 || path[0] === 'body' ? [path] : []),
  ...(value && typeof value === 'object' && !Buffer.isBuffer(value)
    ? Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))
    : []),
];

function withValue(input, path, value) {
  const copy = structuredClone(input);
  // Half a character cannot be put in an address.
  path.slice(0, -1).reduce((holder, key) => holder[key], copy)[path.at(-1)] =
    path[0] === 'body'
      ? value
      : (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
  return copy;
}

for (const [seed, { endpoint }] of routes.entries()) {
  const [access, sample] = RULES[nameOf(endpoint)];
  test(`${nameOf(endpoint)} answers malformed input without a 500`, async ({ world }) => {
    world.deps.signIn.isPassword = async () => true;
    const own = await furnish(world, 'Own');
    const input = sample?.(own) ?? (endpoint.method === 'GET' ? { query: { stray: '' } } : { body: {} });
    const paths = pathsIn(input);
    onTestFinished(() => vi.useRealTimers());
    let calls = 0;

    async function check(path, value) {
      // Each call has its own address and minute, so that a rate limit does not answer for the route.
      const remoteAddress = `127.0.${++calls >> 8}.${calls & 255}`;
      vi.setSystemTime(Date.now() + 60_000);
      const response = await inject(
        world,
        endpoint,
        withValue(input, path, value),
        credentialsFor(access, own),
        { remoteAddress },
      );
      expect(
        response.statusCode,
        `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)} ${world.logs}`,
      ).toBeLessThan(500);
      if (response.statusCode >= 400)
        expect(response.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    }

    for (const path of paths.filter((each) => !/tue|wed|thu|fri|sat|sun/.test(each[3])))
      for (const value of AWKWARD) await check(path, value);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...paths),
        fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })),
        check,
      ),
      { seed, numRuns: 40 },
    );
  });
}
