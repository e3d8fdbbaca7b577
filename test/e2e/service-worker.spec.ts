import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { cached, enterPin, expect, openCounter, see, tap, test } from './fixtures';

test.use({
  serviceWorkers: 'allow',
  webRoot: async ({}, provide, { outputDir }) => {
    cpSync('dist/web', join(outputDir, 'web'), { recursive: true });
    await provide(join(outputDir, 'web'));
  },
});

/** The worker that serves the page, once the app's first look for a new release is over. */
async function installedWorker(page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then((registration) => registration.update()));
  return page.waitForFunction(() => navigator.serviceWorker.controller);
}

function deployNextRelease(webRoot) {
  const edit = (name, from, to) =>
    writeFileSync(join(webRoot, name), readFileSync(join(webRoot, name), 'utf8').replace(from, to));
  edit('index.html', '</head>', '<meta name="release" content="next"></head>');
  edit('sw.js', /("index.html",revision:")\w+/, '$1next');
  for (const packed of ['sw.js.br', 'sw.js.gz']) rmSync(join(webRoot, packed));
}

/**
 * Chromium stops the old worker to let the new one in. If a poll wakes it at that very moment, Chromium tries again only
 * after five minutes, so this stops it again at once.
 */
async function replaced(page, oldWorker) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('ServiceWorker.enable');
  await expect
    .poll(async () => {
      const state = await oldWorker.evaluate(async (old) => {
        const { waiting, active } = await navigator.serviceWorker.ready;
        return (active === old ? waiting : active)?.state;
      });
      if (state === 'installed') await devTools.send('ServiceWorker.stopAllWorkers');
      return state;
    })
    .toBe('activated');
}

test('a reload with no network opens the app and its cache', async ({ page, context, shop, zoe }) => {
  await openCounter(page, shop);
  await cached(page);
  await installedWorker(page);
  await context.setOffline(true);
  await page.goto('/purchase');
  await enterPin(page);
  await tap(page, zoe.name, /Bath £/);
  await see(page, 'Pending sync', '1 of 10');
  const kept = await page.evaluate(async () =>
    (await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys())))
      .flat()
      .map(({ url }) => url),
  );
  expect(kept.filter((url) => url.includes('/api/'))).toEqual([]);
  await context.setOffline(false);
  await expect.poll(() => shop.sales()).toHaveLength(1);
});

test('a new release is fetched within the hour, and shows at the next load', async ({
  page,
  shop,
  webRoot,
}) => {
  const scripts = new Set();
  page.on('requestfinished', (sent) => sent.url().includes('/web/index-') && scripts.add(sent.url()));
  await page.clock.install();
  await openCounter(page, shop);
  const oldWorker = await installedWorker(page);
  // The app, and then the scanner and the PDF writer, before a new release can delete their files.
  await expect.poll(() => scripts.size).toBe(3);

  deployNextRelease(webRoot);
  await page.clock.fastForward(3_600_000);
  await replaced(page, oldWorker);
  await expect(page.locator('meta[name=release]')).toHaveCount(0);
  await page.reload();
  await expect(page.locator('meta[name=release]')).toHaveCount(1);
});
