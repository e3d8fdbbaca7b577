import { expect } from 'vitest';
import { clientOf } from '@/dev/client';
import { headersOf } from '@/domain/endpoints/endpoint';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { refusal, test } from '../support/api-test';

const cardOf = (member, { id: shopId }) => member.me(meApi.card, { params: { shopId } });
const answer = (call, params, state = 'confirmed') =>
  call(joinApi.answerRequest, { params, body: { state } });

test('Link phone moves this shop’s card alone, and the earlier phone is told and keeps the others', async ({
  shop,
  clinic,
  zoe,
}) => {
  await zoe.me(joinApi.join, { body: { joinToken: clinic.joinToken } });
  await shop.giveStamps(zoe, 4);
  const booking = await shop.book(zoe, '15:00');
  expect(await cardOf(await shop.link(zoe, shop.staff), shop)).toMatchObject({
    member: { id: zoe.id },
    pets: zoe.pets,
    stampCard: { count: 4 },
    bookings: [{ id: booking.id }],
  });
  expect(await refusal(cardOf(zoe, shop))).toMatchObject({ status: 404, code: 'card_moved' });
  expect((await refusal(zoe.me(joinApi.join, { body: { joinToken: shop.joinToken } }))).code).toBe(
    'already_member',
  );
  expect((await cardOf(zoe, clinic)).shop.id).toBe(clinic.id);
});

test('a known person’s phone learns only two digits, and gets the card once staff confirm them', async ({
  world,
  shop,
}) => {
  const sam = await shop.addMember('Sam', ['Otto']);
  await shop.giveStamps(sam, 7);
  await shop.owner(membersApi.remove, { params: sam });
  const [impostor, request] = [
    await shop.askForCard(sam),
    await shop.askForCard(sam, { pets: [{ name: 'otto', species: 'dog' }] }),
  ];
  expect(request).toEqual({
    id: expect.any(String),
    token: expect.any(String),
    digits: expect.stringMatching(/^\d\d$/),
  });
  expect(impostor.digits).not.toBe(request.digits);
  expect((await refusal(world.stranger(meApi.profile, request))).status).toBe(401);

  await answer(shop.staff, request);
  expect(await cardOf({ me: clientOf(world.app, request) }, shop)).toMatchObject({
    member: { id: sam.id },
    pets: [{ id: sam.pets[0].id, tagCode: sam.pets[0].tagCode }],
    stampCard: { count: 7 },
  });
  expect(await world.stranger(joinApi.cardRequest, { params: impostor })).toEqual({ state: 'refused' });
  const late = await shop.askForCard(sam);
  world.pass(10);
  expect((await refusal(answer(shop.staff, late))).code).toBe('not_waiting');
});

test('with a permission withdrawn, either way to a new phone takes the owner', async ({ world, clinic }) => {
  const zoe = await clinic.join();
  const linkToken = (await clinic.staff(joinApi.offerLink, { params: zoe })).url.split('/').pop();
  await clinic.permit(zoe, 'clinical', false);
  const request = await clinic.askForCard(zoe);
  for (const attempt of [
    () => world.stranger(joinApi.claimLink, { body: { linkToken } }),
    () => clinic.link(zoe, clinic.staff),
    () => answer(clinic.staff, request),
  ])
    expect((await refusal(attempt())).code).toBe('needs_owner');
  await answer(clinic.owner, request);
  expect((await cardOf(await clinic.link(zoe), clinic)).permissions).toMatchObject([{ granted: false }]);
});

test('the cookie is hidden from scripts and other sites, restores cards, and signs nothing else in', async ({
  world,
  shop,
  zoe,
}) => {
  const {
    cookies: [set],
  } = await world.app.inject({ url: `/api/me/shops/${shop.id}`, headers: headersOf(zoe) });
  expect(set).toMatchObject({ httpOnly: true, secure: true, sameSite: 'Strict', maxAge: 400 * 86_400 });
  const cookies = { [set.name]: set.value };
  const restore = (headers) =>
    world.app.inject({ method: 'POST', url: '/api/cards/restore', payload: {}, cookies, headers });
  expect((await restore()).json().items).toMatchObject([
    { token: zoe.token, shopId: shop.id, memberName: zoe.name },
  ]);
  expect((await restore({ 'sec-fetch-site': 'cross-site' })).statusCode).toBe(403);
  expect((await world.app.inject({ url: '/api/me', cookies })).statusCode).toBe(401);

  await zoe.me(meApi.leave, { params: { shopId: shop.id } });
  await zoe.me(joinApi.forgetCard, { body: { shopId: shop.id } });
  expect((await restore()).json().items).toEqual([]);
});
