import { expect } from 'vitest';
import { joinApi } from '@/domain/endpoints/join';
import { membersApi } from '@/domain/endpoints/members';
import { offersApi } from '@/domain/endpoints/offers';
import { shopApi } from '@/domain/endpoints/shop';
import { LIMITS } from '@/domain/limits';
import { offerUrl } from '@/domain/offers';
import { readTagCode, tagUrl } from '@/domain/tag-code';
import { test } from '../support/api-test';

test('a tag’s page names the pet and the shop that printed it, and nothing of the owner', async ({
  world,
  shop,
  clinic,
}) => {
  const member = await shop.join('Zoë Martin', ['<b>Biscuit']);
  await member.me(joinApi.join, { body: { joinToken: clinic.joinToken } });
  const [{ id, tagCode }] = member.pets;
  const { body, statusCode } = await world.app.inject(tagUrl(clinic, tagCode));
  expect(statusCode).toBe(200);
  for (const words of ['You found &#60;b&#62;Biscuit', 'Willow Lane Vets', 'href="tel:02079460123"', tagCode])
    expect(body).toContain(words);
  expect(body).not.toMatch(
    new RegExp(['Zoë', 'Martin', '900', 'Bubbles', member.id, id, clinic.joinToken].join('|')),
  );
});

test('an unknown tag and a former member’s get the same page, and guessing is limited', async ({
  world,
  shop,
  clinic,
  zoe,
}) => {
  const [{ tagCode }] = zoe.pets;
  const open = async (...tag) => {
    const { statusCode, body } = await world.app.inject(tagUrl(...tag));
    return { statusCode, body };
  };
  const unknown = await open(shop, '2222222222');
  expect(unknown.statusCode).toBe(404);
  expect(await open(clinic, tagCode)).toEqual(unknown);
  await shop.owner(membersApi.remove, { params: zoe });
  expect([await open(shop, tagCode), await open(shop, '%00')]).toEqual([unknown, unknown]);
  for (let tries = 0; tries < LIMITS.tagLookupsPerMinute; tries++) await open(shop, tagCode);
  expect(await open(shop, tagCode)).toEqual({
    statusCode: 429,
    body: expect.stringContaining('try again in a minute'),
  });
});

test('the till reads a tag’s link on any host, and the bare code', ({ shop }) => {
  const code = 'ABCDEFGH23';
  const scanned = [
    code,
    tagUrl(shop, code),
    tagUrl({ ...shop, publicUrl: 'http://old-name.test:8080' }, code).toUpperCase(),
  ];
  expect(scanned.map(readTagCode)).toEqual([code, code, code]);
  expect(readTagCode(`https://wagtill.test/join/${code}`)).toBeNull();
});

test('an offer’s page shows the slots left, counts those filled, and ends with the join QR', async ({
  world,
  shop,
  zoe,
}) => {
  const offer = await shop.publish();
  await shop.book(zoe, '14:00');
  const { body } = await world.app.inject(offerUrl(shop, offer.id));
  expect(body.match(/(?<=<li>)[^<]+/g)).toEqual(['15:30']);
  expect((await shop.tablet(offersApi.reach)).slotsFilled).toEqual({ [offer.id]: 1 });
  const { joinToken } = await shop.owner(shopApi.rotateJoinToken);
  const ended = await world.app.inject(offerUrl(shop, offer.id));
  expect([ended.statusCode, ended.body.includes(joinToken)]).toEqual([404, false]);
});
