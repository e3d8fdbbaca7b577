// What the shop's books should say, worked out from the taps alone. It shares no code with the product.

const DAY = 86_400_000;

const sameDay = (a, b) => Math.floor(a / DAY) === Math.floor(b / DAY);
const isLive = ({ status }) => status === 'booked' || status === 'done';

/** `taps` are in the order in which the server first took them. The shop is on UTC, and each member has one pet. */
export function expectedBooks({ stamps: paperStamps, visits: booked }, taps) {
  const visits = booked.map((visit) => ({ ...visit, status: 'booked' }));
  let sales = [];
  const isPaid = (visit) => sales.some((sale) => sale.visit === visit);
  const stamps = () =>
    paperStamps +
    visits.filter((visit) => visit.status === 'done' || isPaid(visit)).length +
    sales.filter(({ item, visit }) => item === 'bath' && !visit).length;
  const freeUsed = () => sales.filter(({ free }) => free).length;

  for (const tap of taps) {
    const named = visits.find(({ id }) => id === tap.bookingId);
    if (tap.kind === 'mark' && !isLive(named) && !isPaid(named)) {
      const [walkIn] = sales
        .filter(({ item, visit, at }) => item === 'bath' && !visit && sameDay(at, named.start))
        .sort((a, b) => a.at - b.at || (a.key < b.key ? -1 : 1));
      if (walkIn) walkIn.visit = named;
    }
    if (tap.kind === 'mark') Object.assign(named, { status: tap.status, markedAt: tap.at });
    if (tap.kind === 'void') sales = sales.filter(({ key }) => key !== tap.saleKey);
    if (tap.kind === 'sale') {
      const open = visits.find((visit) => isLive(visit) && !isPaid(visit) && sameDay(visit.start, tap.at));
      const sale = {
        ...tap,
        visit:
          tap.item === 'bath' &&
          (named ?? open ?? visits.filter(isLive).find(({ id }) => id === tap.shownId)),
      };
      const before = stamps();
      sales.push(sale);
      sale.free = tap.wantsFree && Math.floor((sale.visit ? stamps() : before) / 10) > freeUsed();
    }
  }

  const food = sales.filter(({ item }) => item === 'food');
  const lastFood = Math.max(...food.map(({ at }) => at));
  const packs = food
    .filter(({ at }) => sameDay(at, lastFood))
    .reduce((sum, { quantity }) => sum + quantity, 0);
  const baths = [
    ...sales.filter(({ item, visit }) => item === 'bath' && !visit).map(({ at }) => at),
    ...visits
      .filter(({ status }) => status === 'done')
      .map(({ start, markedAt }) => Math.min(start, markedAt)),
    ...visits.filter((visit) => visit.status === 'booked' && isPaid(visit)).map(({ start }) => start),
  ];

  return {
    card: { count: stamps() % 10, freeEarned: Math.floor(stamps() / 10), freeUsed: freeUsed() },
    history: stamps(),
    statuses: visits.map(({ status }) => status),
    sales: Object.fromEntries(sales.map(({ key, charged }) => [key, charged])),
    reminders: {
      ...(food.length > 0 && { food: lastFood + (packs * 30 - 5) * DAY }),
      ...(baths.length > 0 && { bath: Math.max(...baths) + 30 * DAY }),
    },
  };
}
