import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect } from 'vitest';
import { setOwnerPassword } from '@/api/auth/accounts';
import { everyDay, hashPin } from '@/dev/client';
import { authApi } from '@/domain/endpoints/auth';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { shopApi } from '@/domain/endpoints/shop';
import { staffApi } from '@/domain/endpoints/staff';
import { PALE_LOGO } from '@/domain/schemas/shop';
import { refusal, test } from '../support/api-test';
import { shopFields } from '../support/world';

const password = 'a long enough password';
const DAY = 24 * 60;

test('a token is stored hashed, and ends at sign-out, a password reset or long disuse', async ({
  world,
  shop,
}) => {
  const signIn = async (body) =>
    (
      await world.stranger(authApi.signIn, {
        body: { email: ` ${shop.email.toUpperCase()} `, password, ...body },
      })
    ).token;
  const statusWith = (token) =>
    world.stranger(shopApi.get, { token }).then(
      () => 200,
      ({ status }) => status,
    );
  await setOwnerPassword(world.store, shop.email, password);
  expect(await statusWith(shop.token)).toBe(401);
  expect(await refusal(signIn({ password: 'wrong' }))).toEqual(
    await refusal(signIn({ email: 'nobody@example.com' })),
  );

  const [out, used, idle] = [await signIn(), await signIn(), await signIn()];
  expect(JSON.stringify(await world.store.sessions.find({}))).not.toContain(used);
  await world.stranger(authApi.signOut, { token: out });
  world.pass(170 * DAY);
  expect([await statusWith(out), await statusWith(used)]).toEqual([401, 200]);
  world.pass(170 * DAY);
  expect([await statusWith(used), await statusWith(idle)]).toEqual([200, 401]);
});

test('an account has no shop until it sets one up, and then only one', async ({ world }) => {
  const { token } = await world.newAccount();
  const create = async (fields) => world.stranger(shopApi.create, { token, body: await shopFields(fields) });
  expect(await refusal(world.stranger(shopApi.get, { token }))).toMatchObject({
    status: 404,
    code: 'no_shop',
  });
  for (const [field, value] of Object.entries({
    timeZone: 'Mars/Olympus',
    currency: 'ZZZ',
    memberDiscountPct: 51,
    hours: everyDay('17:00', '09:00'),
  })) {
    expect(Object.keys((await refusal(create({ [field]: value }))).fields)[0]).toContain(field);
  }
  expect(await create({ type: 'daycare', timeZone: 'Asia/Kolkata' })).toMatchObject({
    clinicalEnabled: true,
    custodyEnabled: true,
    bathIntervalDays: 30,
    offsets: [{ minutes: 330 }],
  });
  expect((await refusal(create())).code).toBe('shop_exists');
});

test('prices keep their face value when the currency changes, which it cannot after a sale', async ({
  shop,
  zoe,
}) => {
  await shop.owner(shopApi.update, { body: { currency: 'jpy' } });
  expect((await shop.sell(zoe, shop.bath)).purchase.unitPriceCents).toBe(40);
  expect((await refusal(shop.owner(shopApi.update, { body: { currency: 'EUR' } }))).code).toBe(
    'currency_fixed',
  );
});

test('the logo is public, and must be a picture', async ({ world, shop }) => {
  const png = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  const setLogo = (bytes) =>
    shop.owner(shopApi.setLogo, { body: { image: bytes?.toString('base64') ?? null } });
  const { logoUrl } = await setLogo(png);
  expect((await refusal(setLogo(Buffer.from('<svg onload="alert(1)"/>')))).fields).toEqual({
    image: 'A logo must be a PNG or JPEG picture',
  });
  const served = await world.app.inject(logoUrl);
  expect([served.headers['content-type'], served.rawPayload]).toEqual(['image/png', png]);
  expect((await setLogo(null)).logoUrl).toBeNull();
  expect((await world.app.inject(logoUrl)).statusCode).toBe(404);
});

test('services, products and staff are deleted, or archived where referenced', async ({ shop, zoe }) => {
  await shop.book(zoe, '12:00');
  await shop.sell(zoe, shop.food);
  const cases = [
    [servicesApi, shop.bath, shop.nails],
    [productsApi, shop.food, shop.toy],
    [staffApi, shop.ben, await shop.hire('Cy', 'clinician')],
  ];
  for (const [api, used, unused] of cases) {
    expect(await shop.owner(api.remove, { params: { id: used.id } })).toEqual({ outcome: 'archived' });
    expect(await shop.owner(api.remove, { params: { id: unused.id } })).toEqual({ outcome: 'deleted' });
    const ids = (await shop.tablet(api.list)).items.map(({ id }) => id);
    expect([ids.includes(used.id), ids.includes(unused.id)]).toEqual([true, false]);
  }
  expect((await refusal(shop.addMember('Sam'))).code).toBe('no_staff');
});

test('the last owner cannot be removed or demoted', async ({ shop }) => {
  const demote = () => shop.owner(staffApi.update, { params: { id: shop.ana.id }, body: { role: 'staff' } });
  expect((await refusal(demote())).code).toBe('last_owner');
  expect((await refusal(shop.owner(staffApi.remove, { params: { id: shop.ana.id } }))).code).toBe(
    'last_owner',
  );
  await shop.owner(staffApi.update, { params: { id: shop.ben.id }, body: { role: 'owner' } });
  expect((await demote()).role).toBe('staff');
});

test('a forgotten PIN takes the owner’s password', async ({ world, shop }) => {
  await setOwnerPassword(world.store, shop.email, password);
  const { token } = await world.stranger(authApi.signIn, { body: { email: shop.email, password } });
  const pinHash = await hashPin('9999');
  const reset = (body) => world.stranger(staffApi.resetPin, { token, params: { id: shop.ana.id }, body });
  expect(await refusal(reset({ password: 'wrong', pinHash }))).toMatchObject({
    status: 400,
    fields: { password: expect.any(String) },
  });
  expect((await reset({ password, pinHash })).pinHash).toBe(pinHash);
});

test('a barcode belongs to one product, however it is typed or padded', async ({ shop }) => {
  const give = (params, code) => shop.staff(productsApi.update, { params, body: { barcode: code } });
  expect((await give(shop.food, ' 0 36000 29145 2 ')).barcode).toBe('036000291452');
  expect(await refusal(give(shop.toy, '0036000291452'))).toMatchObject({
    status: 409,
    message: 'Salmon kibble already has this barcode.',
  });
  expect((await refusal(give(shop.toy, '12'))).fields).toEqual({
    barcode: 'A barcode has 5 to 48 digits or letters',
  });
  expect((await give(shop.food, '')).barcode).toBeNull();
  expect((await give(shop.toy, '036000291452')).barcode).toBe('036000291452');
});

test('a white logo on a clear background asks for a dark ground', async ({ shop }) => {
  const urlOf = async (name) =>
    (await shop.owner(shopApi.setLogo, { body: { image: readFileSync(`assets/${name}.png`, 'base64') } }))
      .logoUrl;
  expect([await urlOf('paw'), await urlOf('favicon')].map((url) => url.endsWith(PALE_LOGO))).toEqual([
    true,
    false,
  ]);
});

test('each country lists its zones, the main one first', async ({ shop }) => {
  const { countries } = await shop.tablet(shopApi.regions);
  const mainZone = (name) => countries.find((each) => each.name === name).zones[0].timeZone;
  expect(['India', 'United States', 'China'].map(mainZone)).toEqual([
    'Asia/Kolkata',
    'America/New_York',
    'Asia/Shanghai',
  ]);
});
