// What the shop's books should say, worked out from the taps alone. It shares no code with the product.
const DAY = 86_400_000;
const sameDay = (a, b) => Math.floor(a / DAY) === Math.floor(b / DAY);
const isLive = ({ status }) => status === 'booked' || status === 'done';
const isWalkIn = ({ item, visit }) => item !== 'food' && !visit;

function remindersOf(petId, visits, sales) {
  const food = sales.filter(({ item }) => item === 'food');
  const lastFood = Math.max(...food.map(({ at }) => at));
  const packs = food
    .filter(({ at }) => sameDay(at, lastFood))
    .reduce((sum, { quantity }) => sum + quantity, 0);
  const baths = [
    ...sales.filter(isWalkIn).map(({ at }) => at),
    ...visits
      .filter(({ status }) => status === 'done')
      .map(({ start, markedAt }) => Math.min(start, markedAt)),
    ...visits
      .filter((visit) => visit.status === 'booked' && sales.some((sale) => sale.visit === visit))
      .map(({ start }) => start),
  ];
  return {
    ...(food.length > 0 && { [`${petId} food`]: lastFood + (packs * 30 - 5) * DAY }),
    ...(baths.length > 0 && { [`${petId} bath`]: Math.max(...baths) + 30 * DAY }),
  };
}

/** `taps` are one home's, in the order in which the server first took them. The shop is on UTC. */
export function expectedBooks({ stamps: paperStamps, visits: booked, pets }, taps) {
  const visits = booked.map((visit) => ({ ...visit, status: 'booked' }));
  const flagged = [];
  let sales = [];
  const isPaid = (visit) => sales.some((sale) => sale.visit === visit);
  const stamps = () =>
    paperStamps +
    visits.filter((visit) => visit.status === 'done' || isPaid(visit)).length +
    sales.filter(isWalkIn).length;
  const freeUsed = () => sales.filter(({ total }) => total === 0).length;

  for (const tap of taps) {
    const visit = visits.find(({ id }) => id === tap.bookingId);
    if (tap.kind === 'move') visit.start = tap.start;
    if (tap.kind === 'mark') Object.assign(visit, { status: tap.status, markedAt: tap.at });
    if (tap.kind === 'void') sales = sales.filter(({ key }) => key !== tap.saleKey);
    if (tap.kind === 'attach')
      sales = sales.map((sale) => (sale.key === tap.saleKey ? { ...sale, visit } : sale));
    if (tap.kind === 'sale') {
      const doubtful = visit && (isPaid(visit) || !isLive(visit) || visit.start !== tap.shownStart);
      sales.push({ ...tap, visit });
      if (doubtful || (tap.total === 0 && freeUsed() > Math.floor(stamps() / 10))) flagged.push(tap.key);
    }
  }

  const own = (list, id) => list.filter(({ petId }) => petId === id);
  return {
    card: { count: stamps() % 10, freeEarned: Math.floor(stamps() / 10), freeUsed: freeUsed() },
    history: stamps(),
    statuses: Object.fromEntries(visits.map(({ id, status }) => [id, status])),
    sales: Object.fromEntries(
      sales.map(({ key, petId, visit, total }) => [key, [petId, visit?.id ?? null, total, total]]),
    ),
    flaggedOnArrival: flagged,
    unflaggedDoubles: [],
    reminders: Object.assign({}, ...pets.map(({ id }) => remindersOf(id, own(visits, id), own(sales, id)))),
  };
}
