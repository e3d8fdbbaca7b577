import { seedDemo } from '@/dev/demo/seed';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { diaryApi } from '@/domain/endpoints/diary';
import { membersApi } from '@/domain/endpoints/members';
import { shopApi } from '@/domain/endpoints/shop';
import { offerUrl } from '@/domain/offers';
import { tagUrl } from '@/domain/tag-code';
import { shopFields } from '../support/world';
import { fill, openCounter, perform, redrawn, see, tap } from './fixtures';

const SIZES = [
  [1180, 820],
  [1024, 768],
  [1280, 800],
  [960, 600],
  [820, 1180],
  [768, 1024],
  [390, 844],
].map(([width, height]) => ({ width, height }));

const demo = async (world, { token }, type) => seedDemo(world.deps, token, type, 'Europe/London');

const STAGES = {
  'signed out': (page) => page.goto('/'),
  'no shop': (page, world, account) => openCounter(page, account, '/', null),
  groomer: (page, world, account) => demo(world, account, 'groomer').then(() => openCounter(page, account)),
  clinic: (page, world, account) => demo(world, account, 'clinic').then(() => openCounter(page, account)),
  async empty(page, world, { token }) {
    await world.stranger(shopApi.create, { token, body: await shopFields() });
    await openCounter(page, { token });
  },
  async 'two pets'(page, world) {
    const shop = await world.openShop();
    const marta = await shop.addMember('Marta Silva', ['Luna', 'Pip']);
    await shop.sell(marta, shop.food, { petId: marta.pets[1].id, occurredAt: shop.at('10:00', -20) });
    const groom = await shop.book(marta, '09:00', { service: shop.groom });
    await shop.mark(groom, 'done');
    await shop.book(marta, '11:00', { pet: 1 });
    await shop.mark(await shop.book(await shop.addMember(), '09:30'), 'done');
    page.otherTablet = () => shop.sell(marta, shop.groom, { bookingId: groom.id });
    await openCounter(page, shop);
  },
  async 'three pets'(page, world) {
    const shop = await world.openShop();
    const home = await shop.addMember('Mia Clarke', ['Moss', 'Rex', 'Tilly']);
    for (const pet of [0, 1]) await shop.book(home, `1${pet}:30`, { pet });
    for (const size of [1, 2, 4, 8, 12])
      await shop.staff(productsApi.create, {
        body: { name: `Lamb kibble ${size} kg`, priceCents: size * 600, isFood: true },
      });
    await openCounter(page, shop);
  },
  async strangers(page, world) {
    const shop = await world.openShop();
    for (const [name, time] of [
      ['Asdf', '11:00'],
      ['Qwerty', '12:00'],
    ])
      await shop.book(await shop.join(name), time);
    await openCounter(page, shop);
  },
  async duplicates(page, world) {
    const shop = await world.openShop({ type: 'clinic' });
    await shop.giveStamps(await shop.addMember('M Silva', ['Luna', 'Bo'], '+447700900120'), 4);
    const marta = await shop.addMember('Marta Silva', ['Luna', 'Pip', 'Rex', 'Tia', 'Uma'], '07700 900120');
    await shop.owner(membersApi.remove, { params: await shop.addMember() });
    world.pass(11);
    await shop.askForCard(marta);
    await openCounter(page, shop);
  },
  async 'known person’s phone'(page, world) {
    const shop = await world.openShop({ type: 'clinic' });
    await shop.addMember('Sam', ['Otto'], '07700 900120');
    await page.goto(shop.joinUrl);
    await fill(page, { 'Your name': 'Sam', Phone: '07700 900120', 'Pet’s name': 'Otto' });
  },
  async 'finder’s phone'(page, world) {
    const shop = await world.openShop();
    await page.goto(tagUrl(shop, (await shop.addMember('Sam', ['Biscuit'])).pets[0].tagCode));
  },
  async 'friend’s phone'(page, world) {
    const shop = await world.openShop();
    await page.goto(offerUrl(shop, (await shop.publish()).id));
  },
  async 'long names'(page, world) {
    const shop = await world.openShop({
      name: 'The Wigglesworth & Daughters Grooming Emporium of Upper Slaughter',
    });
    const member = await shop.addMember('Maximiliana Featherstonehaugh-Cholmondeley', [
      'Sir Biscuit <III> & Co of Lower Wigglesworth',
      'Шарик',
    ]);
    await shop.staff(servicesApi.update, {
      params: { id: shop.bath.id },
      body: { name: 'Deluxe blueberry facial with de-shedding and a pawdicure', priceCents: 1234500 },
    });
    await shop.staff(diaryApi.setStatus, {
      params: await shop.book(member, '09:00'),
      body: { status: 'done' },
    });
    for (const size of [2, 6, 12])
      await shop.staff(productsApi.create, {
        body: {
          name: `Orchard Valley grain-free salmon and sweet potato for senior dogs ${size} kg`,
          priceCents: size * 600,
          isFood: true,
        },
      });
    await shop.publish({ title: 'A rainy afternoon special for very muddy dogs and their tired owners' });
    await openCounter(page, shop);
  },
  'stranger’s phone': async (page, world, account) =>
    page.goto((await demo(world, account, 'groomer')).shop.joinUrl),
  async 'member’s phone'(page, world, account) {
    await page.goto((await demo(world, account, 'clinic')).memberLink);
    await tap(page, 'Open my card');
  },
};

async function moveToAmerica(page, { store }, id) {
  const heard = page.waitForResponse(
    async (response) =>
      /api\/(me\/)?shop/.test(response.url()) && (await response.text().catch(() => '')).includes('"US"'),
  );
  await store.transact(async (db) =>
    db.shops.update({ id }, { country: 'US', setupRevision: (await db.lockShop({ id })).revision }),
  );
  await heard;
}

/**
 * Plays a scene, then calls `look` at each size that the screen is for: in light, and in dark at the first size or at
 * all. A screen that shows a time is then looked at again as a US shop's, where times are wider.
 */
export async function play({ stage, proof, steps, onPhone, allInDark }, page, world, look) {
  const sizes = onPhone ? SIZES.slice(-1) : SIZES;
  await page.setViewportSize(sizes[0]);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  let shopId;
  page.on('response', async (response) => {
    if (/api\/(shop|me\/shops\/[\w-]+)$/.test(response.url()))
      shopId ??= await response.json().then(
        (reply) => (reply.shop ?? reply).id,
        () => undefined,
      );
  });
  await STAGES[stage](page, world, await world.newAccount());
  await perform(page, steps);
  await see(page, proof);
  await page.mouse.move(0, 0);
  await page.locator('[data-paper-ripple]').last().waitFor({ state: 'detached' });
  for (const size of sizes) {
    await page.setViewportSize(size);
    for (const colorScheme of allInDark || size === sizes[0] ? ['dark', 'light'] : ['light']) {
      await page.emulateMedia({ colorScheme });
      await redrawn(page);
      await page.evaluate(() => document.getAnimations().forEach((animation) => animation.cancel()));
      await look({ ...size, colorScheme, first: size === sizes[0] });
    }
  }
  if (!shopId || !(await page.evaluate(() => navigator.onLine && /\d\d:\d\d/.test(document.body.innerText))))
    return;
  await moveToAmerica(page, world, shopId);
  for (const size of sizes) {
    await page.setViewportSize(size);
    await redrawn(page);
    await look({ ...size, colorScheme: 'us' });
  }
}
