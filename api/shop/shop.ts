import { randomUUID } from 'node:crypto';
import type * as z from 'zod';
import { shopApi } from '@/domain/endpoints/shop';
import { changeHours } from '@/domain/hours';
import { decimalsOf } from '@/domain/money';
import { phoneKeyOf } from '@/domain/phones';
import { conflict, invalid } from '@/domain/refusal';
import {
  keepsRecords,
  PALE_LOGO,
  type Shop,
  type ShopChanges,
  type shopInput,
  type ShopType,
} from '@/domain/schemas/shop';
import { keepWallTimes } from '../diary/planning';
import { lockFor } from '../http/access';
import type { Caller } from '../http/route';
import { newLinkToken } from '../secrets';
import { type ShopContext, shopContext } from '../shop-context';
import type { Db, Rows, Transaction } from '../store';
import { setLogo } from './logo';
import { isTimeZone } from './offsets';
import { countryOfZone, isCountry } from './regions';

/** What anyone may see of a shop. The reply's schema leaves out the rest. */
export const shopFront = (shop: ShopContext['shop']) => ({
  ...shop,
  logoUrl: shop.logoId && `/api/logos/${shop.logoId}${shop.logoIsPale ? PALE_LOGO : ''}`,
});

export const shopView = (shop: ShopContext['shop'], publicUrl: string, hasSales: boolean): Shop => ({
  hasSales,
  publicUrl,
  ...shopFront(shop),
  joinUrl: `${publicUrl}/join/${shop.joinToken}`,
});

function checkFields(fields: ShopChanges, type: ShopType) {
  if (fields.timeZone && !isTimeZone(fields.timeZone))
    throw invalid('timeZone', 'Choose a time zone such as Europe/London');
  if (fields.country && !isCountry(fields.country))
    throw invalid('country', `${fields.country} is not a country code`);
  if (fields.currency && !Intl.supportedValuesOf('currency').includes(fields.currency))
    throw invalid('currency', `${fields.currency} is not a currency code`);
  for (const feature of ['clinicalEnabled', 'custodyEnabled'] as const) {
    if (fields[feature] && !keepsRecords(type))
      throw invalid(feature, 'Only clinics, hotels and daycares keep these records');
  }
}

type ShopInput = z.output<typeof shopInput>;

async function insertShop(
  db: Db,
  accountId: string,
  { id = randomUUID(), owner, logo, ...fields }: ShopInput,
) {
  if (await db.shops.first({ id })) throw conflict('id_reused', 'Another record already has this id.', 'id');
  const records = keepsRecords(fields.type);
  const shop: Rows['shops'] = {
    clinicalEnabled: records,
    custodyEnabled: records,
    bathIntervalDays: 30,
    petsAtOnce: null,
    clock: null,
    weightUnit: null,
    phone: '',
    address: '',
    ...fields,
    country: fields.country ?? countryOfZone(fields.timeZone),
    id,
    accountId,
    logoId: null,
    logoIsPale: null,
    joinToken: newLinkToken(),
    revision: 1,
    setupRevision: 1,
  };
  await db.shops.insert(shop);
  await db.staff.insert({
    ...owner,
    id: randomUUID(),
    shopId: shop.id,
    role: 'owner',
    active: true,
    deleted: false,
  });
  return shop;
}

/** Sets up the account's shop or, given the id of the one that it has just set up, corrects that. */
export async function setUpShop(
  { accountId, now, writeIn }: Caller & { accountId: string },
  db: Transaction,
  input: ShopInput,
) {
  const { id, owner, logo = null, ...fields } = input;
  checkFields(fields, fields.type);
  // There is no shop to lock yet, so two tablets in setup take turns on the account's row.
  await db.accounts.update({ id: accountId }, { id: accountId });
  const existing = await lockFor(shopApi.create, db, accountId);
  if (existing && existing.id !== id) throw conflict('shop_exists', 'This account already has a shop.');
  const context = writeIn(shopContext(db, existing ?? (await insertShop(db, accountId, input)), now));
  await context.once(async () => {
    await setLogo(context, logo);
    if (!existing) return;
    await updateShop(context, fields);
    const [only, ...others] = await db.staff.find({ shopId: existing.id });
    if (!only || others.length > 0) throw conflict('shop_exists', 'This account already has a shop.');
    await db.staff.update({ id: only.id }, owner);
  });
  return context;
}

export async function updateShop(context: ShopContext, { hours, servicesAtOnce, ...fields }: ShopChanges) {
  const { db, shop } = context;
  const { type = shop.type, currency = shop.currency, bathIntervalDays = shop.bathIntervalDays } = fields;
  checkFields(fields, type);
  if (currency !== shop.currency) {
    if (await db.purchases.first({ shopId: shop.id }))
      throw conflict('currency_fixed', 'The currency cannot change once there is a sale.', 'currency');
    // Prices keep their face value when the new currency has another number of decimals: 40.00 becomes 40, not 4,000.
    await db.scalePrices(shop.id, 10 ** (decimalsOf(currency) - decimalsOf(shop.currency)));
  }
  if (bathIntervalDays !== shop.bathIntervalDays)
    await db.shiftBathReminders(shop.id, bathIntervalDays - shop.bathIntervalDays);
  if (fields.country && fields.country !== shop.country) {
    const rows = await db.memberships.find({ shopId: shop.id }, { only: ['id', 'phone', 'searchText'] });
    await db.saveSearchColumns(
      rows.map((row) => ({ ...row, phoneKey: phoneKeyOf(row.phone, fields.country ?? null) })),
    );
  }
  if (fields.timeZone && fields.timeZone !== shop.timeZone) await keepWallTimes(context, fields.timeZone);
  if (servicesAtOnce) await db.services.update({ shopId: shop.id }, { atOnce: servicesAtOnce });
  const changes = keepsRecords(type) ? fields : { ...fields, clinicalEnabled: false, custodyEnabled: false };
  await db.shops.update({ id: shop.id }, { ...changes, hours: hours && changeHours(shop.hours, hours) });
}
