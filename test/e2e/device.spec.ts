import { readFileSync } from 'node:fs';
import {
  cached,
  control,
  enterPin,
  expect,
  joinOn,
  openCard,
  openCounter,
  see,
  stored,
  tap,
  test,
  text,
} from './fixtures';

async function reloadOffline(page) {
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await enterPin(page);
}

test('when storage fills, members make room, the till says so, and it still opens offline', async ({
  page,
  shop,
  zoe,
}) => {
  await shop.bringIn('members', `Name${Array.from({ length: 700 }, (_, at) => `\nClient ${at}`).join('')}`);
  await shop.book(zoe, '11:00');
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (text, key) {
      const request = put.call(this, text, key);
      if (text && key >= 'wagtill.cache.members.004' && key < 'wagtill.d')
        request.onsuccess = () => this.transaction.abort();
      return request;
    };
  });
  await openCounter(page, shop);
  await see(page, 'Storage is full');
  await reloadOffline(page);
  await tap(page, 'Today', /Nala/, 'Done', 'Charge');
  await see(page, 'Purchase saved');
});

test('a queue that release 1.0 left in localStorage moves over whole', async ({ page, shop }) => {
  const old = Object.entries(JSON.parse(readFileSync('test/fixtures/format-1/queue.json', 'utf8')));
  await page.goto('/api/health');
  await page.evaluate(
    (pairs) => pairs.forEach((pair) => localStorage.setItem(...pair)),
    old.map(([key, text]) => [key.replace(/[\da-f-]{36}/, shop.id), text]),
  );
  await page.route('**/api/**', (route, request) =>
    request.method() === 'GET' ? route.continue() : route.abort(),
  );
  await openCounter(page, shop);
  await see(page, /^Pending sync/);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('queue');
  for (const [, text] of old) expect(await stored(page)).toContain(JSON.stringify(text));
});

test('a clock that is set back or jumps forward loses neither the takings nor the diary', async ({
  page,
  shop,
  zoe,
}) => {
  await shop.book(zoe, '11:00');
  await page.clock.install();
  await openCounter(page, shop);
  await cached(page);
  await page.clock.setSystemTime(Date.now() - 3_600_000);
  await tap(page, 'Purchase', 'Zoë', /Rope toy/, 'Finish');
  await expect.poll(() => stored(page)).not.toContain('wagtill.queue');
  await reloadOffline(page);
  await see(page, '£7.20');

  await page.clock.setSystemTime(Date.now() + 30 * 86_400_000);
  await see(page, 'Today’s diary has not loaded');
  await page.clock.setSystemTime(Date.now());
  await see(page, '£7.20', '0 of 1');
  await reloadOffline(page);
  await see(page, '£7.20', '0 of 1');
});

test('another tablet’s sale and Done arrive with the poll, and no list is read again', async ({
  page,
  shop,
  zoe,
}) => {
  const booking = await shop.book(zoe, '11:00');
  await openCounter(page, shop);
  await shop.sell(zoe, shop.toy);
  await see(page, '£7.20');
  for (let polls = 0; polls < 2; polls++) await page.waitForResponse('**/members/changes*');
  const reread = [];
  page.on('request', (request) => request.url().includes('?date=') && reread.push(request.url()));
  await shop.mark(booking, 'done');
  await shop.sell(zoe, shop.bath);
  await see(page, '£43.20', '1 of 1');
  expect(reread).toEqual([]);
});

test('a phone withdraws again what a restored backup had granted', async ({ phone, world, clinic }) => {
  const member = await clinic.join();
  const backup = await clinic.permit(member, 'clinical');
  const granted = async () => (await world.store.permissions.first({ id: backup.id })).granted;
  await openCard(phone, clinic, member);
  await tap(phone, 'Pets and privacy', 'Allow clinical');
  await expect(control(phone, 'Allow clinical')).not.toBeChecked();
  await phone.goto('/api/health');
  await world.store.permissions.update({ id: backup.id }, backup);
  await phone.goto('/card');
  await expect.poll(granted).toBe(false);
  await tap(phone, 'Pets and privacy', 'Allow clinical');
  await expect(control(phone, 'Allow clinical')).toBeChecked();
});

test('a scanner set to US keys works on a QWERTZ tablet', async ({ page, world, shop, zoe }) => {
  await world.store.pets.update({ id: zoe.pets[0].id }, { tagCode: 'YZYZYZ2345' });
  await openCounter(page, shop, '/purchase');
  await cached(page);
  await page.evaluate(() => {
    for (const key of [...'ZYZYZY2345', 'Enter'])
      document.body.dispatchEvent(
        new KeyboardEvent('keydown', { key, code: { Y: 'KeyZ', Z: 'KeyY' }[key], shiftKey: true }),
      );
  });
  await see(page, 'What is Zoë buying?');
});

test('Counter Mode asks for a touch until the screen is held awake', async ({ page, shop }) => {
  await openCounter(page, shop);
  await page.evaluate(() => {
    let asked = 0;
    navigator.wakeLock.request = async () =>
      asked++ ? Object.assign(new EventTarget(), { release() {} }) : Promise.reject(new Error('No gesture'));
  });
  await tap(page, 'Counter Mode');
  await text(page, /^Tap once to keep the screen on/).click();
  await expect(text(page, /^Tap once/)).toBeHidden();
});

test('a camera that opens after it was stopped is closed', async ({ page, context, shop }) => {
  await context.grantPermissions(['camera']);
  await openCounter(page, shop, '/purchase');
  await page.evaluate(() => {
    window.late = [];
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = document.createElement('canvas').captureStream();
      if (document.querySelector('video')) await new Promise((open) => window.late.push({ stream, open }));
      return stream;
    };
  });
  await tap(page, 'Scan a pet tag');
  await page.waitForFunction(() => window.late.length);
  await tap(page, 'Stop');
  await page.evaluate(() => window.late.forEach(({ open }) => open()));
  await expect.poll(() => page.evaluate(() => window.late.some(({ stream }) => stream.active))).toBe(false);
});

test('a keyboard that only covers the page leaves the main button above it', async ({ page, shop }) => {
  await openCounter(page, shop, '/members/add');
  await page.evaluate(() =>
    Object.defineProperty(visualViewport, 'height', { value: 420 }).dispatchEvent(new Event('resize')),
  );
  await expect.poll(async () => (await control(page, 'Add member').boundingBox()).y).toBeLessThan(350);
});

test('the join page downloads none of the counter, and its page shows the mark before any script', async ({
  phone,
  request,
  shop,
}) => {
  const urls = [];
  phone.on('request', (sent) => urls.push(sent.url()));
  await joinOn(phone, shop);
  await see(phone, 'My card');
  expect(urls.filter((url) => /all-routes|Ionicons/.test(url))).toEqual([]);
  expect(await (await request.get(shop.joinUrl)).text()).toContain('id="splash"');
});
