// What the shop's books should say, worked out from the taps alone. It shares no code with the product.

const DAY = 86_400_000;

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
    if (tap.kind === 'mark') Object.assign(named, { status: tap.status, markedAt: tap.at });
    if (tap.kind === 'void') sales = sales.filter(({ key }) => key !== tap.saleKey);
    if (tap.kind === 'sale') {
      const open = visits.find(
        (visit) =>
          ['booked', 'done'].includes(visit.status) &&
          !isPaid(visit) &&
          Math.floor(visit.start / DAY) === Math.floor(tap.at / DAY),
      );
      sales.push({
        ...tap,
        visit: tap.item === 'bath' && (named ?? open),
        free: tap.wantsFree && Math.floor(stamps() / 10) > freeUsed(),
      });
    }
  }

  const food = sales.filter(({ item }) => item === 'food');
  const lastFood = Math.max(...food.map(({ at }) => at));
  const packs = food
    .filter(({ at }) => Math.floor(at / DAY) === Math.floor(lastFood / DAY))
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
