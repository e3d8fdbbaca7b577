import { type Day, dayOf, dayRange, earlier, plusDays, timeOf } from '@/domain/calendar';
import { groupBy, idsOf, indexById } from '@/domain/lists';
import { describeReason, takings } from '@/domain/sales';
import { COLUMN_WORDS } from '@/domain/schemas/list';
import { byName } from '@/domain/search';
import { CARD_SIZE } from '@/domain/stamps';
import { SPECIES_WORDS } from '@/domain/wording';
import type { ShopContext } from '../shop-context';
import type { Rows } from '../store';
import { amountWriter, digitsAsText, toCsv } from './csv';
import { inBatches } from './importer';

const SALES_AT_A_TIME = 2000;

const yesNo = (value: boolean) => (value ? 'Yes' : 'No');

/** Total is 0 for an undone sale, so that the column adds up to the takings. */
export async function* salesCsv({ db, shop }: ShopContext, from: Day, to: Day) {
  const amount = amountWriter(shop);
  const people = indexById(await db.staff.find({ shopId: shop.id }));
  yield toCsv(shop, [
    [
      'Date',
      'Time',
      'Member',
      'Pet',
      'Item',
      'Quantity',
      'Unit price',
      'Discount %',
      'Priced as',
      'Total',
      'Currency',
      'Sold by',
      'Status',
      'Reversed',
    ],
  ]);
  const range = { gte: dayRange(shop, from).gte, lt: dayRange(shop, to).lt };
  for (let offset = 0; ;) {
    const sales = await db.purchases.find(
      { shopId: shop.id, createdAt: range },
      { orderBy: ['createdAt', 'id'], limit: SALES_AT_A_TIME, offset },
    );
    const last = sales.at(-1)?.createdAt;
    if (!last) return;
    yield toCsv(
      shop,
      sales.map((sale) => [
        dayOf(shop, sale.createdAt),
        timeOf(shop, sale.createdAt),
        sale.memberName,
        sale.petName,
        sale.itemName,
        sale.quantity,
        amount(sale.unitPriceCents),
        sale.discountPct,
        describeReason(sale),
        amount(takings([sale])),
        shop.currency,
        people.get(sale.staffId)?.name,
        sale.voidedAt ? 'Undone' : 'Sold',
        sale.voidedAt && amount(sale.chargedCents),
      ]),
      false,
    );
    offset = (last === range.gte ? offset : 0) + sales.filter(({ createdAt }) => createdAt === last).length;
    range.gte = last;
  }
}

const MEMBER_COLUMNS = [
  'name',
  'phone',
  'email',
  'stamps',
  'wantsReminders',
  'wantsOffers',
  'pet',
  'species',
  'breed',
  'birthday',
  'lastBath',
  'warning',
  'notes',
  'gone',
  'wagtillId',
] as const;

/** A row for each pet. Stamps are those not yet spent on a free one. */
export async function* membersCsv({ db, shop, now }: ShopContext) {
  yield toCsv(shop, [MEMBER_COLUMNS.map((field) => COLUMN_WORDS.members[field])]);
  const inOrder = { orderBy: ['searchText', 'id'] } as const;
  for (const some of inBatches(
    await db.memberships.find({ shopId: shop.id, status: 'active' }, { ...inOrder, only: ['memberId'] }),
  )) {
    const theirs = { memberId: { in: some.map(({ memberId }) => memberId) }, shopId: shop.id };
    const pets = groupBy(
      byName(await db.pets.find({ ...theirs, mergedInto: null })),
      ({ memberId }) => memberId,
    );
    const bathsDue = new Map(
      (
        await db.reminders.find(
          { petId: { in: idsOf([...pets.values()].flat()) }, shopId: shop.id, kind: 'bath' },
          { orderBy: ['dueAt'] },
        )
      ).map(({ petId, dueAt }) => [petId, dueAt]),
    );
    const cellsOf = (member: Rows['memberships'], pet?: Rows['pets']) => {
      const dueAt = pet && bathsDue.get(pet.id);
      const cells = {
        ...member,
        phone: digitsAsText(member.phone),
        stamps: member.stamps - Math.min(member.freeUsed, Math.floor(member.stamps / CARD_SIZE)) * CARD_SIZE,
        wantsReminders: yesNo(member.wantsReminders),
        wantsOffers: yesNo(member.wantsOffers),
        pet: pet?.name,
        species: pet && SPECIES_WORDS[pet.species],
        breed: pet?.breed,
        birthday: pet?.birthDate,
        lastBath: dueAt && dayOf(shop, earlier(now, plusDays(dueAt, -shop.bathIntervalDays))),
        warning: pet?.warning,
        notes: pet?.note,
        gone: pet && yesNo(pet.gone),
        wagtillId: member.id,
      };
      return MEMBER_COLUMNS.map((field) => cells[field]);
    };
    const members = await db.memberships.find(theirs, inOrder);
    yield toCsv(
      shop,
      members.flatMap(
        (member) => pets.get(member.memberId)?.map((pet) => cellsOf(member, pet)) ?? [cellsOf(member)],
      ),
      false,
    );
  }
}

export async function* productsCsv({ db, shop }: ShopContext) {
  const amount = amountWriter(shop);
  const { variation, ...titles } = COLUMN_WORDS.products;
  const products = byName(await db.products.find({ shopId: shop.id, deleted: false }));
  yield toCsv(shop, [
    Object.values(titles),
    ...products.map((each) => [
      each.name,
      amount(each.priceCents),
      digitsAsText(each.barcode),
      each.defaultPackDays,
      yesNo(each.isFood),
      yesNo(each.archived),
      each.id,
    ]),
  ]);
}
