import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect } from '@playwright/test';
import { openPostgres } from '@/api/postgres/store';
import { createMemoryStore } from '@/dev/memory-store';
import { scratchDatabase } from '@/dev/scratch-database';
import { createWorld, PINS } from '../support/world';

export { expect };

/** Fails the test on a console error, or on a request to anywhere but our own server. */
export async function watched(context, world, provide) {
  const faults = [];
  context.on(
    'console',
    (message) =>
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource') &&
      faults.push(message.text()),
  );
  context.on('weberror', (error) => faults.push(error.error().message));
  context.on(
    'request',
    (request) =>
      /^https?:/.test(request.url()) && !request.url().startsWith(world.url) && faults.push(request.url()),
  );
  await provide(faults);
  expect(faults).toEqual([]);
}

/** Holds up each of the browser's requests, and each reply, by a random time up to this. */
function addJitter(app, longest) {
  for (const hook of ['onRequest', 'onSend'])
    app.addHook(hook, async ({ headers }) => {
      if (headers['sec-fetch-mode']) await sleep(longest * Math.random());
    });
}

/** Each test has the built web app, the real server and, given TEST_DATABASE_URL, PostgreSQL. */
export const test = base.extend({
  store: [
    async ({}, provide) => {
      const database = process.env.TEST_DATABASE_URL && (await scratchDatabase());
      const store = database ? await openPostgres(database.url) : createMemoryStore();
      await provide(store);
      await store.close();
      if (database) await database.drop();
    },
    { scope: 'worker' },
  ],
  webRoot: resolve('dist/web'),
  world: async ({ store, webRoot }, provide) => {
    const world = await createWorld(store, { running: true, webRoot, forceCloseConnections: true });
    world.deps.listReader = ['dist/api/lists/reader-main.js'];
    if (process.env.JITTER_MS) addJitter(world.app, Number(process.env.JITTER_MS));
    world.url = world.deps.publicUrl = await world.app.listen({ host: '127.0.0.1', port: 0 });
    await provide(world);
    await world.app.close();
  },
  baseURL: ({ world }, provide) => provide(world.url),
  faults: [({ context, world }, provide) => watched(context, world, provide), { auto: true }],
  shop: async ({ world }, provide) => provide(await world.openShop()),
  clinic: async ({ world }, provide) =>
    provide(await world.openShop({ type: 'clinic', name: 'Willow Lane Vets' })),
  zoe: async ({ shop }, provide) => provide(await shop.join()),
  phone: async ({ browser, world }, provide) => {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      isMobile: true,
      hasTouch: true,
    });
    await watched(context, world, async () => provide(await context.newPage()));
    await context.close();
  },
});

const starting = (name) =>
  typeof name === 'string' ? new RegExp(`^${name.replace(/[.+?()]/g, '\\$&')}(?![\\w:])`) : name;

export const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true }).first();

/** The control whose name starts with these words. With a dialog open, the one in the dialog. */
export const control = (page, words) => {
  const name = starting(words);
  const scope = page.locator('[aria-modal="true"], body:not(:has([aria-modal="true"]))');
  return scope
    .getByRole('button', { name })
    .or(scope.getByRole('radio', { name }))
    .or(scope.getByRole('checkbox', { name }))
    .first();
};

/** Where a tap on it will land. A control that is redrawn just then has no size, so it is found again. */
async function centreOf(target) {
  const { x, y, width, height } = await target.evaluate((element) => {
    element.scrollIntoViewIfNeeded();
    return element.getBoundingClientRect().toJSON();
  });
  return width ? [x + width / 2, y + height / 2] : centreOf(target);
}

export async function tap(page, ...names) {
  for (const name of names) {
    if (process.env.TAP_PAUSE_MS) await page.waitForTimeout(Number(process.env.TAP_PAUSE_MS));
    const target = control(page, name);
    const spot = await centreOf(target);
    // The app takes two taps on one spot within half a second for a double tap. No person is that quick on purpose.
    if (page.lastSpot && Math.hypot(spot[0] - page.lastSpot[0], spot[1] - page.lastSpot[1]) < 60)
      await page.waitForTimeout(520);
    page.lastSpot = spot;
    await target.click();
  }
}

/** The page's stopwatch stands still meanwhile, so that a busy machine cannot make quick input look slow. */
async function inNoTime(page, input) {
  const stopwatch = await page.evaluateHandle(() => {
    const [{ now }, at] = [performance, performance.now()];
    performance.now = () => at;
    return { restart: () => void (performance.now = now) };
  });
  await input();
  await stopwatch.evaluate(({ restart }) => restart());
}

export const doubleTap = (page, x, y) => inNoTime(page, () => page.mouse.dblclick(x, y, { delay: 80 }));

/** Waits until the page has heard of a new size or theme, and has drawn what follows from it. */
export async function redrawn(page) {
  const nextFrame = () => page.evaluate(() => new Promise(requestAnimationFrame));
  await nextFrame();
  await page.waitForTimeout(100);
  await nextFrame();
}

/** Taps a button that needs a connection, and waits until the app has found that there is none. */
export async function tapOffline(page, name) {
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/health')),
    tap(page, name),
  ]);
  await see(page, 'Needs internet');
}

export async function see(page, ...phrases) {
  for (const words of phrases) await expect(text(page, words)).toBeVisible();
}

export async function fill(page, fields) {
  for (const [label, value] of Object.entries(fields))
    await page
      .getByLabel(starting(label))
      .and(page.locator('input, textarea'))
      .filter({ visible: true })
      .last()
      .fill(value);
}

export async function enterPin(page, pin = PINS.owner) {
  await expect(control(page, 'Clear')).toBeEnabled();
  await page.keyboard.type(pin);
  page.lastSpot = null;
}

async function keep(page, key, value) {
  await page.goto('/api/health');
  await page.evaluate(([name, held]) => localStorage.setItem(name, held), [key, value]);
}

/** A tablet that is already signed in to the shop. With a null PIN it stays locked. */
export async function openCounter(page, { token }, path = '/', pin = PINS.owner) {
  await keep(page, 'wagtill.token', token);
  await page.goto(path);
  if (!pin) return;
  await enterPin(page, pin);
  await expect(control(page, 'Forgot PIN')).toBeHidden();
}

/** A phone that already holds this member's card. */
export async function openCard(phone, shop, { membership, token, name }) {
  const cards = [{ id: membership.id, token, shopId: shop.id, shopName: shop.name, memberName: name }];
  await keep(phone, 'wagtill.cards', JSON.stringify({ state: { cards }, version: 0 }));
  await phone.goto('/card');
}

/** Each step is a control to tap, or a function of the page. */
export async function perform(page, steps) {
  for (const step of steps) await (typeof step === 'function' ? step(page) : tap(page, step));
}

export async function joinOn(phone, shop, name = 'Zoë Martin', [pet, ...others] = ['Nala']) {
  await phone.goto(shop.joinUrl);
  await fill(phone, { 'Your name': name, Phone: '07700 900123', 'Pet’s name': pet });
  for (const other of others) {
    await tap(phone, 'Another pet');
    await fill(phone, { 'Pet’s name': other });
  }
  await tap(phone, 'Join');
}

export const stored = (page) =>
  page.evaluate(async () => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const held = [localStorage, sessionStorage];
    for (const { name } of await indexedDB.databases()) {
      const entries = (await answer(indexedDB.open(name))).transaction('entries').objectStore('entries');
      held.push(await Promise.all([entries.getAllKeys(), entries.getAll()].map(answer)));
    }
    return JSON.stringify(held);
  });

export async function longPress(page) {
  await see(page, 'Scan to join');
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await see(page, 'Staff PIN');
  await page.mouse.up();
}

/** A keyboard-style scanner: every key at once, without waiting for the page to draw. */
export const scan = (page, code) =>
  inNoTime(page, () =>
    Promise.all([...code, 'Enter'].flatMap((key) => [page.keyboard.down(key), page.keyboard.up(key)])),
  );

/** Waits until the members are in the tablet's storage. */
export const cached = (page) => expect.poll(() => stored(page)).toContain('tagCode');

export async function chooseFile(page, contents) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a file')]);
  await chooser.setFiles({ name: 'list', mimeType: 'text/csv', buffer: Buffer.from(contents) });
}
