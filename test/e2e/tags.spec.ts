import { readFileSync, writeFileSync } from 'node:fs';
import { loadImage } from '@napi-rs/canvas';
import { chromiumOptions } from '@/dev/chromium';
import { membersApi } from '@/domain/endpoints/members';
import { tagUrl } from '@/domain/tag-code';
import { enterPin, expect, fill, openCounter, scan, see, stored, tap, test, watched } from './fixtures';
import { qrOn, readPdf, toFilm } from './pictures';

const tagPath = ({ id, memberId }) => `/tag?memberId=${memberId}&petId=${id}`;

/** Taps a print button, and answers with what the system's dialog was given, as a PDF. */
async function printed(page, button) {
  await page.evaluate(() => {
    window.printed = false;
    window.print = () => (window.printed = true);
  });
  await tap(page, button);
  await page.waitForFunction(() => window.printed);
  return readPdf(await page.pdf({ format: 'Letter', preferCSSPageSize: true }));
}

const SIZES = [
  { size: 'Collar tag', shared: [210, 297], onLetter: [216, 279], codeSize: 19 },
  { size: 'Label printer', shared: [62, 29], onLetter: [62, 29], codeSize: 22 },
];

for (const name of ['Sir Biscuit <III> & Co of Lower Wigglesworth', 'Łatek', 'Шарик']) {
  test(`the tag for ${name} prints and shares at true size, and scans at 203 dpi`, async ({
    page,
    shop,
    world,
  }, testInfo) => {
    const [pet] = (await shop.addMember('Zoë Martin', [name])).pets;
    world.deps.publicUrl = `https://${'bubbles-and-bark.test'.padStart(40, 'long-name.')}`;
    const link = tagUrl({ ...shop, ...world.deps }, pet.tagCode);
    await openCounter(page, shop, tagPath(pet));
    for (const { size, shared, onLetter, codeSize } of SIZES) {
      await tap(page, size);
      const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share as PDF')]);
      const { png, ...pdf } = await readPdf(readFileSync(await download.path()));
      writeFileSync(testInfo.outputPath(`${size}.png`), png);
      expect(pdf).toMatchObject({ pages: 1, paper: shared, code: link, codeSize });
      const words = (name + shop.name + shop.phone).replace(/\s/g, '');
      expect({ ...(await printed(page, 'Print tag')), png: null }).toMatchObject({
        pages: 1,
        paper: onLetter,
        code: link,
        codeSize,
        words,
      });
    }
    await page.reload();
    await enterPin(page);
    await see(page, 'Prints at 62 × 29 mm');
  });
}

test('a print that fails offers a retry', async ({ page, shop, zoe }) => {
  await openCounter(page, shop, tagPath(zoe.pets[0]));
  await page.route('**/*.ttf', (route) => route.abort());
  await tap(page, 'Print tag');
  await see(page, 'The tag didn’t print. Check the printer.');
  await page.unrouteAll();
  expect((await printed(page, 'Retry printing')).code).toBe(tagUrl(shop, zoe.pets[0].tagCode));
});

test('a stranger opens a printed tag and can call, and the till sells with it offline', async ({
  page,
  phone,
  context,
  shop,
}) => {
  const [, pet] = (await shop.addMember('Marta Silva', ['Abe', 'Biscuit'])).pets;
  await openCounter(page, shop, tagPath(pet));
  const { code } = await printed(page, 'Print tag');
  await phone.goto(code);
  await see(phone, 'You found Biscuit');
  await expect(phone.getByRole('link', { name: /^Call/ })).toHaveAttribute('href', 'tel:02079460123');

  await tap(page, 'Back', 'Members');
  await fill(page, { 'Name, pet': await phone.locator('output').textContent() });
  await tap(page, 'Marta Silva', 'Back', 'Back', 'Purchase');
  await context.setOffline(true);
  await scan(page, code);
  await tap(page, /Bath £/);
  await see(page, 'Purchase saved', 'Bath for Biscuit');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the join QR decodes from New Member, its poster and Counter Mode, in ${colorScheme}`, async ({
    page,
    shop,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openCounter(page, shop);
    await tap(page, 'New Member');
    expect(await qrOn(page)).toBe(shop.joinUrl);
    const { png, ...poster } = await printed(page, 'Print poster');
    writeFileSync(test.info().outputPath('Poster.png'), png);
    expect(poster).toMatchObject({ pages: 1, code: shop.joinUrl, words: expect.stringContaining('10%off') });
    await tap(page, 'Back', 'Counter Mode');
    await see(page, '10% off');
    expect(await qrOn(page)).toBe(shop.joinUrl);
  });
}

test('a tag held up to the camera picks its member and pet, with the server out of reach', async ({
  page,
  playwright,
  world,
  shop,
}, testInfo) => {
  const [, pip] = (await shop.addMember('Marta Silva', ['Luna', 'Pip'])).pets;
  await openCounter(page, shop, tagPath(pip));
  expect(await qrOn(page)).toBe(tagUrl(shop, pip.tagCode));
  const film = testInfo.outputPath('tag.y4m');
  writeFileSync(
    film,
    toFilm(await loadImage(await page.getByRole('img', { name: /^Preview/ }).screenshot())),
  );

  const browser = await playwright.chromium.launch(
    chromiumOptions([
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ]),
  );
  const context = await browser.newContext({ permissions: ['camera'] });
  await watched(context, world, async () => {
    const till = await context.newPage();
    await openCounter(till, shop, '/purchase');
    await see(till, 'Marta Silva');
    await context.route('**/api/**', (route) => route.abort());
    await tap(till, 'Scan a pet tag', /Bath £/);
    await see(till, 'Purchase saved', 'Bath for Pip');
    await context.unrouteAll();
    await expect.poll(() => shop.sales()).toMatchObject([{ petId: pip.id, totalCents: 3600 }]);
  }).finally(() => browser.close());
});

test('a keyboard-style scanner works, and each wrong code gets its own message', async ({
  page,
  context,
  shop,
  clinic,
  zoe,
}) => {
  const [former, stranger] = [await shop.addMember('Sam'), await clinic.addMember('Tom')];
  await shop.owner(membersApi.remove, { params: former });

  await openCounter(page, shop);
  await tap(page, 'Purchase', 'Scan a pet tag');
  await see(page, /^The camera isn’t allowed/);
  const wrong = [
    ['https://example.com/menu', /not a pet tag/],
    [shop.joinUrl, /is a join QR/],
    [former.pets[0].tagCode, /no longer a member/],
    [stranger.pets[0].tagCode, /doesn’t belong to a member of this shop/],
  ];
  for (const [code, message] of wrong) {
    await scan(page, code);
    await see(page, message, zoe.name);
  }

  await expect.poll(() => stored(page)).toContain(zoe.name);
  await context.setOffline(true);
  await fill(page, { 'Name, pet': '' });
  await scan(page, zoe.pets[0].tagCode.toLowerCase());
  await see(page, 'What is Zoë buying?');
});
