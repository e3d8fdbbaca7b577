import { plural } from '@/domain/wording';
import { useOfferReach } from '@/hooks/useOffers';
import { Notice } from '../ui/Badge';

/** Who an offer really reaches. */
export function Audience() {
  const reach = useOfferReach();
  if (!reach) return null;
  const { cards, notified } = reach;
  const seen =
    cards > 0
      ? `${plural(cards, 'member')} will see it on opening their card`
      : 'No member has a card that shows it';
  const told =
    notified > 0
      ? `${plural(notified, 'phone gets', 'phones get')} a notification.`
      : 'Nobody is notified, so share it too.';
  return <Notice tone="blue" icon="people" text={`${seen}, and it shows in Counter Mode. ${told}`} />;
}
