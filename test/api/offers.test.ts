import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { diaryApi } from '@/domain/endpoints/diary';
import { meApi } from '@/domain/endpoints/me';
import { codesApi, offersApi } from '@/domain/endpoints/offers';
import { refusal, test } from '../support/api-test';

const NOT_VALID = { status: 404, message: 'Code not valid' };
const totalOf = async (sale) => (await sale).purchase.totalCents;

test('member 10%, offer 20%: Confirm, then bath 32.00, a second bath 36.00, food 10% off', async ({
  shop,
  zoe,
}) => {
  await shop.redeem(await shop.giveCode(zoe, await shop.publish()));
  expect(await totalOf(shop.sell(zoe, shop.food))).toBe(4500);
  expect(await totalOf(shop.sell(zoe, shop.groom))).toBe(5400);
  const { purchase } = await shop.sell(zoe, shop.bath);
  expect(purchase).toMatchObject({ totalCents: 3200, discountPct: 20, reason: 'offer' });
  expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(3600);
  await shop.undoSale(purchase);
  expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(3200);
});

test('typing a code only looks it up, and Confirm redeems it once', async ({ world, shop, zoe }) => {
  world.nextCodes.push('4821');
  const offer = await shop.publish();
  const code = await shop.giveCode(zoe, offer);
  expect(await shop.giveCode(zoe, offer)).toEqual(code);
  expect(await shop.staff(codesApi.check, { body: { code: ' 48 21' } })).toMatchObject({
    offer: { id: offer.id },
    member: { id: zoe.id },
    code: { redeemedAt: null },
  });
  expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(3600);
  expect((await shop.redeem(code, 'key')).code.redeemedAt).toBe(world.clock());
  expect((await shop.redeem(code, 'key')).code.id).toBe(code.id);
  expect(await refusal(shop.redeem(code))).toMatchObject(NOT_VALID);
  expect((await refusal(shop.giveCode(zoe, offer))).code).toBe('offer_used');
});

test('a redeemed code is for that day, and not for a sale made before it', async ({ world, shop, zoe }) => {
  await shop.redeem(await shop.giveCode(zoe, await shop.publish()));
  expect(await totalOf(shop.sell(zoe, shop.bath, { occurredAt: shop.at('09:00') }))).toBe(3600);
  world.pass(24 * 60);
  expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(3600);
});

test('a code with no offer lasts 24 hours, and its digits rest for 7 days', async ({ world, shop, zoe }) => {
  const drawAgain = async () => world.nextCodes.push('0042') && (await shop.giveCode(zoe)).code;
  expect(await drawAgain()).toBe('0042');
  world.pass(24 * 60 - 1);
  expect((await shop.staff(codesApi.check, { body: { code: '0042' } })).offer).toBeNull();
  world.pass(1);
  expect(await refusal(shop.redeem({ code: '0042' }))).toMatchObject(NOT_VALID);
  expect(await drawAgain()).not.toBe('0042');
  world.pass(7 * 24 * 60);
  expect(await drawAgain()).toBe('0042');
});

test('the last free code is found, and then running out is a clear refusal', async ({ world, shop, zoe }) => {
  world.nextCodes.push('0000');
  const first = await shop.giveCode(zoe);
  await world.store.transact(async (db) => {
    for (let digits = 1; digits < 9999; digits++)
      await db.codes.insert({ ...first, id: randomUUID(), code: String(digits).padStart(4, '0') });
  });
  expect((await shop.giveCode(await shop.addMember('Sam'))).code).toBe('9999');
  expect(await refusal(shop.giveCode(await shop.addMember('Tom')))).toMatchObject({
    status: 409,
    code: 'no_codes_left',
  });
});

test('a booking in an offer’s slot gets it once, and paying spends the member’s code too', async ({
  shop,
  zoe,
}) => {
  const offer = await shop.publish();
  const code = await shop.giveCode(zoe, offer);
  expect((await shop.book(zoe, '14:00', { service: shop.nails })).offerId).toBeNull();
  expect((await shop.book(zoe, '14:00')).offerId).toBe(offer.id);
  expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(3200);
  expect(await refusal(shop.redeem(code))).toMatchObject(NOT_VALID);
  expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(3600);
});

test('an offer that names no service is for any service, and no product', async ({ shop, zoe }) => {
  await shop.redeem(await shop.giveCode(zoe, await shop.publish({ serviceId: null, discountPct: 50 })));
  expect(await totalOf(shop.sell(zoe, shop.toy))).toBe(720);
  expect(await totalOf(shop.sell(zoe, shop.nails))).toBe(600);
});

test('withdrawing ends unredeemed codes; a booking keeps its discount until it moves out of the slots', async ({
  shop,
  zoe,
}) => {
  const offer = await shop.publish();
  const [code, { id }] = [await shop.giveCode(zoe, offer), await shop.book(zoe, '14:00')];
  expect(
    (await shop.staff(offersApi.update, { params: { id: offer.id }, body: { status: 'withdrawn' } })).status,
  ).toBe('withdrawn');
  expect(await refusal(shop.redeem(code))).toMatchObject(NOT_VALID);
  const moveTo = async (time) =>
    (await shop.staff(diaryApi.move, { params: { id }, body: { startAt: shop.at(time) } })).offerPct;
  expect([await moveTo('15:30'), await moveTo('16:00'), await moveTo('14:00')]).toEqual([20, null, null]);
});

test('an offer takes only today’s really free slots, and expires by itself', async ({ world, shop, zoe }) => {
  await shop.book(zoe, '12:00');
  for (const time of [shop.at('12:00'), shop.at('12:15'), shop.at('09:00'), shop.at('12:00', 1)]) {
    expect((await refusal(shop.publish({ slotTimes: [time] }))).fields).toHaveProperty('slotTimes');
  }
  expect((await refusal(shop.publish({ discountPct: 91 }))).fields).toHaveProperty('discountPct');
  expect((await refusal(shop.publish({ expiresAt: shop.at('09:00') }))).fields).toHaveProperty('expiresAt');
  await shop.publish();
  world.setTime(shop.at('17:00'));
  expect((await shop.tablet(offersApi.list)).items).toMatchObject([{ status: 'expired' }]);
});

test('an offer is deleted, or archived once it is referenced', async ({ shop, zoe }) => {
  const [unused, used] = [await shop.publish(), await shop.publish()];
  await shop.giveCode(zoe, used);
  const remove = async ({ id }) => (await shop.owner(offersApi.remove, { params: { id } })).outcome;
  expect([await remove(unused), await remove(used)]).toEqual(['deleted', 'archived']);
  expect((await shop.tablet(offersApi.list)).items).toEqual([]);
});

test('publishing notifies members with a push token, without waiting for the sender', async ({
  world,
  shop,
  zoe,
}) => {
  await shop.join('Sam Okafor');
  await zoe.me(meApi.setPushToken, { body: { pushToken: 'zoe-phone' } });
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  world.push.before = () => slow;
  await shop.publish();
  expect(world.push.sent).toEqual([]);
  release();
  await expect
    .poll(() => world.push.sent)
    .toEqual([
      {
        pushToken: 'zoe-phone',
        title: 'Bubbles & Bark: 20% off',
        body: 'Rainy day bath. Today at 14:00, 15:30.',
      },
    ]);
});

test('of two offers the better comes first, and the other is not lost', async ({ shop, zoe }) => {
  const offers = [await shop.publish(), await shop.publish({ discountPct: 30, slotTimes: [] })];
  await shop.book(zoe, '14:00');
  for (const offer of offers) await shop.redeem(await shop.giveCode(zoe, offer));
  for (const total of [2800, 3200, 3600]) expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(total);
});

test('an offer that was used by code does not come again by booking', async ({ shop, zoe }) => {
  await shop.redeem(await shop.giveCode(zoe, await shop.publish()));
  expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(3200);
  expect((await shop.book(zoe, '14:00')).offerId).toBeNull();
  expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(3600);
});

test('a booking keeps its offer whatever is sold first, and a second booking gets none', async ({
  shop,
  zoe,
}) => {
  await shop.redeem(await shop.giveCode(zoe, await shop.publish({ serviceId: null })));
  const [first, second] = [await shop.book(zoe, '15:30'), await shop.book(zoe, '14:00')];
  expect(await totalOf(shop.sell(zoe, shop.groom))).toBe(5400);
  expect(await totalOf(shop.sell(zoe, shop.bath, { bookingId: second.id }))).toBe(3600);
  expect(await totalOf(shop.sell(zoe, shop.bath, { bookingId: first.id }))).toBe(3200);
});

test('a cancelled booking frees its offer, and comes back without it once another has it', async ({
  shop,
  zoe,
}) => {
  await shop.publish();
  const first = await shop.book(zoe, '14:00');
  await shop.mark(first, 'cancelled');
  expect((await shop.book(zoe, '15:30')).offerPct).toBe(20);
  expect((await shop.mark(first, 'booked')).booking.offerPct).toBeNull();
});

test('a free one does not use up an offer', async ({ shop, zoe }) => {
  await shop.giveStamps(zoe, 10);
  await shop.redeem(await shop.giveCode(zoe, await shop.publish()));
  await shop.book(zoe, '14:00');
  expect(await totalOf(shop.sell(zoe, shop.bath, { useFree: true }))).toBe(0);
  expect(await totalOf(shop.sell(zoe, shop.bath))).toBe(3200);
});

test('an offer smaller than the member discount is not put on a visit', async ({ shop, zoe }) => {
  await shop.publish({ discountPct: 5 });
  expect((await shop.book(zoe, '14:00')).offerPct).toBeNull();
});

test('editing an offer changes its unredeemed codes, and not its bookings', async ({ shop, zoe }) => {
  const offer = await shop.publish();
  const code = await shop.giveCode(zoe, offer);
  await shop.book(await shop.addMember('Sam'), '14:00');
  await shop.staff(offersApi.update, { params: offer, body: { discountPct: 50 } });
  await shop.redeem(code);
  expect([await totalOf(shop.sell(zoe, shop.bath)), (await shop.diary())[0].offerPct]).toEqual([2000, 20]);
});

test('an edit sent with a withdrawal is kept', async ({ shop }) => {
  const body = { title: 'Rained off', status: 'withdrawn' };
  expect(await shop.staff(offersApi.update, { params: await shop.publish(), body })).toMatchObject(body);
});

test('an offer cannot end before its slots', async ({ shop }) => {
  const early = { expiresAt: shop.at('15:00') };
  const fields = { expiresAt: 'The offer cannot end before its 15:30 slot.' };
  expect(await refusal(shop.publish(early))).toMatchObject({ fields });
  expect(
    await refusal(shop.staff(offersApi.update, { params: await shop.publish(), body: early })),
  ).toMatchObject({ fields });
});
