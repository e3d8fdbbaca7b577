import { useCounter } from '@/contexts/counter';
import { unspentCodes } from '@/domain/pricing';
import { takings } from '@/domain/sales';
import type { Member } from '@/domain/schemas/member';
import { now } from '@/services/connection';
import { OfferBadge } from '../diary/OutcomeBadge';
import { Badge } from '../ui/Badge';
import { useBasket } from './basket';

/** The running total, else the code that is waiting to be spent, else the member discount. */
export function TermsBadge({ member }: { member: Member }) {
  const { shop, money } = useCounter();
  const { earlier } = useBasket();
  const offerPct = Math.max(...unspentCodes({ shop, member, at: now() }).map((code) => code.offerPct ?? 0));
  if (earlier.length > 0)
    return <Badge tone="green" icon="bag-handle" label={`So far ${money(takings(earlier))}`} />;
  if (offerPct > shop.memberDiscountPct) return <OfferBadge pct={offerPct} />;
  return (
    shop.memberDiscountPct > 0 && (
      <Badge tone="blue" icon="pricetag" label={`Member, ${shop.memberDiscountPct}% off`} />
    )
  );
}
