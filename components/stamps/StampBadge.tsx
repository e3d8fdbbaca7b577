import type { StampCard } from '@/domain/schemas/member';
import { CARD_SIZE, freeOnes } from '@/domain/stamps';
import { Badge } from '../ui/Badge';

export const StampBadge = ({ card }: { card: StampCard }) =>
  freeOnes(card) > 0 ? (
    <Badge tone="green" icon="gift" label={`${freeOnes(card)} free`} />
  ) : (
    <Badge tone="gold" icon="paw" label={`${card.count} of ${CARD_SIZE}`} />
  );
