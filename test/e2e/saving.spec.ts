import { servicesApi } from '@/domain/endpoints/catalogue';
import { staffApi } from '@/domain/endpoints/staff';
import { FORMS } from '@/domain/forms';
import { SCOPES } from '@/domain/schemas/permission';
import {
  control,
  doubleTap,
  enterPin,
  expect,
  fill,
  openCard,
  openCounter,
  perform,
  see,
  stored,
  tap,
  test,
} from './fixtures';
import { FORM_CASES } from './form-cases';

const NO_REPLY = 'No reply yet. Checking whether it was saved…';

async function openForm(form, { page, phone, world, shop }) {
  const zoe = await shop.join();
  for (const scope of SCOPES) await shop.permit(zoe, scope);
  const stage = { world, shop, zoe, screen: form.onPhone ? phone : page };
  await form.before?.(stage);
  if (form.start) await form.start(stage.screen, stage);
  else await (form.onPhone ? openCard(phone, shop, zoe) : openCounter(page, shop));
  await perform(stage.screen, [...form.open, ...form.first]);
  return stage;
}

/** The next write reaches the server, and then the line is dead. The function that it returns lets some requests by again. */
async function loseReply(page, { lost = () => true, keptUp } = {}) {
  let allowed;
  await page.route('**/api/**', (route, request) => {
    if (keptUp?.test(request.url())) return route.continue();
    if (allowed) return allowed(request) ? route.continue() : route.abort();
    const reads = request.method() === 'GET' || request.url().endsWith('/bookings/affected');
    if (reads || !lost(request.postDataJSON())) return route.continue();
    allowed = () => false;
    return route.fetch().then(() => route.abort());
  });
  return (those) => (allowed = those);
}

test('every form that saves has a case, and every edit form a change made elsewhere', () => {
  const names = (forms, wanted) =>
    Object.keys(forms)
      .filter((name) => wanted(forms[name]))
      .sort();
  expect(names(FORM_CASES, Boolean)).toEqual(names(FORMS, ({ saves }) => saves !== 'nothing'));
  expect(names(FORM_CASES, ({ elsewhere }) => elsewhere)).toEqual(
    names(FORMS, ({ saves }) => saves === 'changes'),
  );
});

for (const [name, form] of Object.entries(FORM_CASES)) {
  const { button = 'Save', results, saved, elsewhere } = form;

  for (const changed of [false, true]) {
    test(`${name}: a lost reply, saved again ${changed ? 'with a change' : 'unchanged'}, is one record`, async ({
      page,
      phone,
      world,
      clinic,
    }) => {
      const stage = await openForm(form, { page, phone, world, shop: clinic });
      const allow = await loseReply(stage.screen, form);
      await tap(stage.screen, button);
      await see(stage.screen, NO_REPLY);
      expect(await saved(stage)).toEqual([results[0]]);

      if (changed) await perform(stage.screen, form.second);
      // The line comes back with the second save, so that the app cannot find out first.
      let retried = false;
      allow((request) => {
        retried ||= request.postData() !== null;
        return retried ? !request.url().includes('/writes/') : request.url().endsWith('/health');
      });
      await tap(stage.screen, button);
      await expect(control(stage.screen, button)).toBeHidden();
      expect(await saved(stage)).toEqual([results[Number(changed)]]);
      if (form.after) await see(stage.screen, form.after);
    });
  }

  if (!elsewhere) continue;
  test(`${name}: saving undoes no change made elsewhere`, async ({ page, phone, world, clinic }) => {
    const [change, read, kept, told] = elsewhere;
    const stage = await openForm(form, { page, phone, world, shop: clinic });
    await change(stage);
    await tap(stage.screen, button);
    if (told) await see(stage.screen, told);
    else await expect.poll(() => saved(stage)).toEqual([results[0]]);
    expect(await read(stage)).toEqual([kept]);
  });
}

test('the app finds out by itself that a write landed, and keeps what was typed meanwhile', async ({
  page,
  world,
  clinic,
}) => {
  const stage = await openForm(FORM_CASES.newPet, { page, world, shop: clinic });
  const allow = await loseReply(page);
  await tap(page, 'Save');
  await see(page, NO_REPLY);
  await fill(page, { Breed: 'Pug' });
  allow(() => true);
  await see(page, 'Saved, but not your latest change. Save again to keep it.');
  const allowAgain = await loseReply(page);
  await tap(page, 'Save');
  await see(page, NO_REPLY);
  allowAgain(() => true);
  await see(page, 'Edit details', 'Pug');
  expect(await FORM_CASES.newPet.saved(stage)).toEqual(['Pip']);
});

test('a check-in whose reply is lost stands once, when its locked record opens again', async ({
  page,
  world,
  clinic,
}) => {
  const stage = await openForm(FORM_CASES.custody, { page, world, shop: clinic });
  const allow = await loseReply(page);
  await tap(page, 'Check in');
  await expect(control(page, 'Check in')).toBeHidden();
  allow(() => true);
  await see(page, 'Checked in', 'Lead', 'Check out');
  expect(await FORM_CASES.custody.saved(stage)).toEqual(['Lead']);
});

test('a write that never arrived is said not to be saved, and is not sent behind anyone’s back', async ({
  page,
  world,
  clinic,
}) => {
  const stage = await openForm(FORM_CASES.newOffer, { page, world, shop: clinic });
  await page.route('**/api/offers', (route, request) =>
    request.method() === 'POST' ? route.abort() : route.continue(),
  );
  await page.route('**/api/writes/*', (route) => route.abort());
  await tap(page, 'Publish');
  await see(page, NO_REPLY);
  await page.unrouteAll();
  await see(page, 'That wasn’t saved. Please try again.');
  expect(await FORM_CASES.newOffer.saved(stage)).toEqual([]);
});

test('someone who is archived elsewhere can still be renamed, with no new PIN', async ({
  page,
  world,
  clinic,
}) => {
  const stage = await openForm(FORM_CASES.staff, { page, world, shop: clinic });
  await clinic.owner(staffApi.update, { params: clinic.ben, body: { active: false } });
  await expect(control(page, 'Delete')).toBeHidden();
  await tap(page, 'Save');
  await expect.poll(() => FORM_CASES.staff.saved(stage)).toEqual(['Benny']);
});

test('a service that was deleted elsewhere is not made anew', async ({ page, world, clinic }) => {
  await openForm(FORM_CASES.service, { page, world, shop: clinic });
  await Promise.all([
    page.waitForResponse('**/api/services'),
    clinic.owner(servicesApi.remove, { params: clinic.bath }),
  ]);
  await tap(page, 'Save');
  await see(page, 'This has been deleted, so it cannot be changed.');
  expect((await clinic.tablet(servicesApi.list)).items).toHaveLength(2);
});

test('the browser’s Back and a reload keep a half-typed form, but not one whose save landed', async ({
  page,
  world,
  clinic,
}) => {
  await openForm(FORM_CASES.newMember, { page, world, shop: clinic });
  await page.goBack();
  await tap(page, 'Add a member');
  await expect(page).toHaveURL(/\/members\/add/);
  await page.reload();
  await enterPin(page);
  await expect(page.getByLabel('Pet’s name')).toHaveValue('Oto');
  const allow = await loseReply(page);
  await tap(page, 'Add member');
  await see(page, NO_REPLY);
  await page.reload();
  allow(() => true);
  await enterPin(page);
  await see(page, 'The last one was saved. This is a new form.');
  await expect(page.getByLabel('Pet’s name')).toHaveValue('');
});

test('a half-typed clinical note is never stored, so a reload asks first', async ({
  page,
  world,
  clinic,
}) => {
  await openForm(FORM_CASES.note, { page, world, shop: clinic });
  await page.goBack();
  await tap(page, 'Nala', 'New note');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('5 mg');
  expect(await stored(page)).not.toContain('5 mg');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
});

test('Shop Setup outlives a reload, and a double tap on Next skips no step', async ({ page, world }) => {
  await openCounter(page, await world.newAccount(), '/', null);
  await fill(page, { 'Shop name': 'Muddy Paws' });
  await doubleTap(page, 600, 760);
  await see(page, 'Step 2 of 6');
  await page.reload();
  await tap(page, 'Back');
  await expect(page.getByLabel('Shop name')).toHaveValue('Muddy Paws');
});

test('"Not saved" names its booking and opens it, and offers no Retry that cannot work', async ({
  page,
  context,
  shop,
  zoe,
}) => {
  const booking = await shop.book(zoe, '10:00');
  await openCounter(page, shop);
  await tap(page, 'Today', /Nala/);
  await context.setOffline(true);
  await shop.move(booking, '12:00', 2);
  await tap(page, 'Done');
  await context.setOffline(false);
  await tap(page, 'Show');
  await see(page, 'Done: Bath for Nala (Zoë Martin)');
  await expect(control(page, 'Retry')).toBeHidden();
  await tap(page, 'Open booking');
  await see(page, 'Thu 14 Jan, 12:00 to 12:30');
});
