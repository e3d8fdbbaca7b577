import { randomUUID } from 'node:crypto';
import { DrizzleQueryError } from 'drizzle-orm';
import { expect } from 'vitest';
import { routes } from '@/api/routes';
import { sha256 } from '@/api/secrets';
import { authApi } from '@/domain/endpoints/auth';
import { isWrite } from '@/domain/endpoints/endpoint';
import { joinApi } from '@/domain/endpoints/join';
import { membersApi } from '@/domain/endpoints/members';
import { refusal, test } from '../support/api-test';
import { credentialsFor, furnish, inject, nameOf, RULES } from '../support/route-rules';

const SHOP_TABLES = [
  'blocks',
  'ticks',
  'pets',
  'cards',
  'cardRequests',
  'permissionLog',
  'logos',
  'staff',
  'services',
  'products',
  'memberships',
  'stampEntries',
  'phoneLinks',
  'offers',
  'codes',
  'bookings',
  'purchases',
  'reminders',
  'permissions',
  'clinicalNotes',
  'custodyEvents',
];

const everythingOf = ({ store }, { id }) =>
  Promise.all([
    store.shops.find({ id: id.shop }),
    store.members.find({ id: id.member }),

    ...SHOP_TABLES.map((table) => store[table].find({ shopId: id.shop }, { orderBy: ['id'] })),
  ]);

test('every route has a rule, and no route is served from outside the table', async ({ world }) => {
  const { paths } = (await world.app.inject('/api/openapi.json')).json();
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.slice(4).replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(served.sort()).toEqual(Object.keys(RULES).sort());
});

for (const { endpoint } of routes) {
  test(`${nameOf(endpoint)} admits only whom it should, and leaks nothing`, async ({ world }) => {
    const [access, sample = () => ({}), status = 200] = RULES[nameOf(endpoint)];
    world.nextCodes.push('1111', '2222');
    world.deps.signIn.isPassword = async (_, password) => password === 'right';
    const [own, other] = [await furnish(world, 'Own'), await furnish(world, 'Other')];
    const untouched = await everythingOf(world, other);
    const rightful = credentialsFor(access, own);
    const replies = [];
    const statusOf = async (credentials, input = sample(own)) => {
      const response = await inject(world, endpoint, input, credentials);
      replies.push(response.body);
      return response.statusCode;
    };

    expect(endpoint.access).toBe(access);
    if (access !== 'public') {
      const wrongKind = access === 'member' ? own.shop.token : own.member.token;
      for (const token of [null, 'made-up', wrongKind, own.shop.joinToken, sha256(rightful.token)])
        expect(await statusOf({ ...rightful, token })).toBe(401);

      const valid = JSON.stringify(sample(own));
      const foreign = Object.keys(own.id)
        .map((kind) => valid.replace(own.id[kind], other.id[kind]))
        .filter((input) => input !== valid);
      if (foreign.length > 0 || /codes|tags/.test(endpoint.path)) foreign.push(JSON.stringify(sample(other)));
      for (const input of foreign) expect(await statusOf(rightful, JSON.parse(input)), input).toBe(404);
    }
    if (['queued', 'staff', 'clinician', 'owner'].includes(access)) {
      const unfit = [
        null,
        'nobody',
        other.shop.ana.id,
        ...(['clinician', 'owner'].includes(access) ? [own.id.staff] : []),
      ];
      for (const staffId of unfit) expect(await statusOf({ ...rightful, staffId })).toBe(403);
    }
    expect(
      await statusOf(
        ['queued', 'staff'].includes(access) ? { ...rightful, staffId: own.id.staff } : rightful,
      ),
    ).toBe(status);

    expect(await everythingOf(world, other)).toEqual(untouched);
    const tokens = [own.shop.token, own.member.token];
    for (const secret of [
      ...Object.values(other.id),
      own.pushToken,
      ...tokens,
      ...tokens.map(sha256),
      'passwordHash',
      'tokenHash',
    ]) {
      expect([...replies, ...world.logs].join()).not.toContain(secret);
    }
  });
}

for (const { endpoint } of routes.filter((each) => isWrite(each.endpoint))) {
  const [access, sample = () => ({}), status = 200] = RULES[nameOf(endpoint)];
  if (status !== 200) continue;
  test(`${nameOf(endpoint)} can be asked after, and sent again, by its key`, async ({ world }) => {
    world.deps.signIn.isPassword = async () => true;
    const own = await furnish(world, 'Own');
    const [key, input] = [randomUUID(), sample(own)];
    const send = async () =>
      (await inject(world, endpoint, input, { ...credentialsFor(access, own), key })).statusCode;
    const saved = async () => (await world.stranger(authApi.findWrite, { params: { id: key } })).saved;
    // A phone link is made afresh each time, since only its hash is kept.
    const records = async () =>
      JSON.stringify(await everythingOf(world, own), (field, value) =>
        /revision/i.test(field) || value?.[0]?.usedAt !== undefined ? undefined : value,
      );
    expect([await saved(), await send(), await saved()]).toEqual([false, 200, true]);
    const afterFirst = await records();
    world.pass(1);
    expect([await send(), await records()]).toEqual([200, afterFirst]);
  });
}

for (const { endpoint } of routes.filter((each) => each.endpoint.access === 'member')) {
  test(`${nameOf(endpoint)} from a linked phone shows and changes nothing at the member’s other shop`, async ({
    world,
  }) => {
    const [, sample = () => ({})] = RULES[nameOf(endpoint)];
    const [linking, other] = [await world.openShop(), await furnish(world, 'Other')];
    await other.member.me(joinApi.join, { body: { joinToken: linking.joinToken } });
    await other.shop.staff(membersApi.update, {
      params: other.member,
      body: { email: 'private@example.com' },
    });
    await other.shop.staff(membersApi.addPet, {
      params: other.member,
      body: { name: 'Private pet', species: 'cat' },
    });
    const { token, me } = await linking.link(other.member);
    const untouched = await everythingOf(world, other);

    expect((await refusal(me(joinApi.join, { body: { joinToken: other.shop.joinToken } }))).code).toBe(
      'already_member',
    );
    const input = sample(other);
    const { statusCode, body } = await inject(world, endpoint, input, { token });
    expect(statusCode).toBe(
      [other.id.shop, other.id.booking].some((id) => JSON.stringify(input).includes(id)) ? 404 : 200,
    );
    expect(body).not.toMatch(new RegExp(`${other.id.shop}|${other.id.booking}|private`, 'i'));
    expect(await everythingOf(world, other)).toEqual(untouched);
  });
}

test('another shop’s product or sale id cannot be used in a sale', async ({ shop, clinic, zoe }) => {
  const sam = await clinic.addMember('Sam');
  const { purchase } = await clinic.sell(sam, clinic.food);
  expect((await refusal(shop.sell(zoe, clinic.food, { chargedCents: 1 }))).status).toBe(404);
  expect((await refusal(shop.sell(sam, clinic.food, { id: purchase.id }))).status).toBe(404);
});

test('a failure logs neither the address nor the values in the query', async ({ world }) => {
  world.deps.store = {
    shops: {
      first: ({ joinToken }) =>
        Promise.reject(new DrizzleQueryError('select', [joinToken], new Error('connection lost'))),
    },
  };
  expect(
    await refusal(world.stranger(joinApi.invitation, { params: { joinToken: 'the-secret' } })),
  ).toMatchObject({ status: 500, message: 'The server had a problem. Please try again.' });
  expect(world.logs.join()).toContain('connection lost');
  expect(world.logs.join()).not.toContain('the-secret');
});
