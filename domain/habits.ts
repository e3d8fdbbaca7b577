import { LIMITS } from './limits';
import { sortBy } from './lists';
import type { Item } from './schemas/catalogue';
import type { Ledger } from './schemas/member';
import type { Purchase } from './schemas/purchase';

/** What a member usually buys, and for which pet. */
type Habits = Pick<Ledger, 'lastBought' | 'foodPets'>;

export const itemIdOf = (sale: { serviceId?: string | null; productId?: string | null }) =>
  String(sale.serviceId ?? sale.productId);

/** Only an item's latest sale counts, so a late arrival changes nothing. Undoing that sale forgets the item. */
export function habitsAfter({ lastBought, foodPets }: Habits, sale: Purchase): Habits {
  const itemId = itemIdOf(sale);
  if (sale.createdAt < (lastBought[itemId] ?? '')) return { lastBought, foodPets };
  const [times, pets] = [{ ...lastBought }, { ...foodPets }];
  delete times[itemId];
  delete pets[itemId];
  if (!sale.voidedAt) times[itemId] = sale.createdAt;
  if (!sale.voidedAt && sale.reminds === 'food' && sale.petId) pets[itemId] = sale.petId;
  const latest = sortBy(Object.entries(times), ([, at]) => at, 'desc').slice(0, LIMITS.usualItems);
  return { lastBought: Object.fromEntries(latest), foodPets: pets };
}

/** What the member bought before, latest first, and then the rest in their own order. */
export const usualFirst = (items: readonly Item[], { lastBought }: Habits) =>
  sortBy(items, ({ id }) => lastBought[id] ?? '', 'desc');
