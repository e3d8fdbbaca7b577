import { useCounter } from '@/contexts/counter';
import { sortBy } from '@/domain/lists';
import { discountOf } from '@/domain/offers';
import { usableCodes } from '@/domain/pricing';
import { standing, takings } from '@/domain/sales';
import type { Member } from '@/domain/schemas/member';
import { useBill } from '@/hooks/useBill';
import { now } from '@/services/connection';
import { OfferBadge } from '../diary/OutcomeBadge';
import { Badge } from '../ui/Badge';

/** The code that is waiting to be spent, else the running total, else the member discount. */
export function TermsBadge({ member }: { member: Member }) {
  const { shop, money } = useCounter();
  const sales = standing(useBill().sales);
  const [code] = sortBy(usableCodes({ shop, member, at: now() }), ({ offerPct }) => offerPct ?? 0, 'desc');
  const { reason, discountPct } = discountOf(shop, code);
  if (reason === 'offer') return <OfferBadge pct={discountPct} />;
  if (sales.length > 0)
    return <Badge tone="green" icon="bag-handle" label={`So far ${money(takings(sales))}`} />;
  return discountPct > 0 && <Badge tone="blue" icon="pricetag" label={`Member, ${discountPct}% off`} />;
}
