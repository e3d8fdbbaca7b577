import { isLive, isPaid, movesOf } from '@/domain/bookings';
import { sortBy } from '@/domain/lists';
import { acceptWrite, attachWrite, outcomeWrite, saleWrite, voidWrite } from '@/domain/queued-writes';
import { couldPayFor, standing } from '@/domain/sales';
import { planSales } from '@/domain/till';

/** Chooses a tap from what a tablet's screens would show, and says in plain terms what was meant by it. */
export function chooseTap({ random, shop, items, diary, sales, memberOf }, meta) {
  const entry = random.pick(
    sortBy(diary, ({ startAt, serviceName, pet }) => startAt + serviceName + pet.name),
  );
  const member = memberOf(entry.memberId);
  const memberId = member.id;
  const status = random.pick(movesOf(entry, meta.at));
  const theirs = sortBy(standing(sales), ({ id }) => id).filter((sale) => sale.memberId === memberId);
  const [sale, doubtful] = [random.pick(theirs), theirs.find(({ needsCheck }) => needsCheck)];
  const due = isLive(entry) && !isPaid(entry);
  const walkIn = due && theirs.find((each) => couldPayFor(shop, each, entry));

  if (status && random.chance(0.3))
    return [outcomeWrite(meta, entry, status), { kind: 'mark', memberId, bookingId: entry.id, status }];
  if (walkIn && random.chance(0.5))
    return [
      attachWrite(meta, walkIn, entry),
      { kind: 'attach', memberId, saleKey: walkIn.id, bookingId: entry.id },
    ];
  if (doubtful && random.chance(0.2)) return [acceptWrite(meta, doubtful), { kind: 'accept', memberId }];
  if (sale && random.chance(0.25))
    return [voidWrite(meta, sale), { kind: 'void', memberId, saleKey: sale.id }];

  const charge = due && random.chance(0.4);
  const item = charge
    ? entry.serviceId === items.bath.id
      ? 'bath'
      : 'groom'
    : random.pick(['bath', 'groom', 'food']);
  const pet = () => random.pick(member.pets).id;
  const selected = charge ? entry.petId : random.chance(0.5) ? pet() : undefined;
  const till = { shop, services: [items.bath, items.groom], member, at: meta.at };
  const quantity = item === 'food' ? 1 + random.below(3) : 1;
  let [planned] = planSales(till, [
    { item: items[item], quantity, petId: selected, booking: charge ? entry : undefined },
  ]);
  while (planned.question) {
    const { about, visits } = planned.question;
    const answer =
      about === 'pet'
        ? { petId: pet() }
        : about === 'visit'
          ? { booking: random.pick([...visits, null]) }
          : { useFree: random.chance(0.7) };
    [planned] = planSales(till, [{ ...planned.choice, ...answer }]);
  }
  const { purchase, booking } = planned.change;
  return [
    saleWrite(meta, planned.change, shop),
    {
      kind: 'sale',
      memberId,
      item,
      quantity,
      petId: selected ?? purchase.petId,
      bookingId: booking?.id,
      shownStart: Date.parse(booking?.startAt),
      total: purchase.totalCents,
    },
  ];
}
