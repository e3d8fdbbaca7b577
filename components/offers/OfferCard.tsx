import { useCounter } from '@/contexts/counter';
import { confirm } from '@/contexts/question';
import { formatTime } from '@/domain/formats';
import { offerMessage } from '@/domain/messages';
import { offerUrl, remainingSlots } from '@/domain/offers';
import type { Offer } from '@/domain/schemas/offer';
import { dotted, nameTime, plural } from '@/domain/wording';
import { useOfferReach, useShopToday } from '@/hooks/useOffers';
import { useRemove } from '@/hooks/useRemove';
import { useRole } from '@/hooks/useRole';
import { useOfferWrites } from '@/hooks/useWrites';
import { ShareButton } from '../reminders/ShareButton';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flow';
import { IconSquare } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

function useSlotsFilled({ id, slotTimes }: Offer) {
  const reach = useOfferReach();
  return reach && slotTimes.length > 0 && `${plural(reach.slotsFilled[id] ?? 0, 'slot')} filled`;
}

export function LiveOffer({ offer }: { offer: Offer }) {
  const filled = useSlotsFilled(offer);
  const { shop, services, today } = useCounter();
  const diary = useShopToday();
  const slots = diary && remainingSlots(diary, offer);
  const service = services.find(({ id }) => id === offer.serviceId)?.name ?? 'any service';
  const writes = useOfferWrites();
  const withdraw = async () =>
    (await confirm(
      `Withdraw ${offer.title}?`,
      'Its codes stop working. Bookings already made keep their discount.',
      'Withdraw',
    )) && writes.withdraw(offer.id);
  return (
    <ListRow
      title={offer.title}
      detail={dotted(
        `${offer.discountPct}% off ${service}, until ${nameTime(shop, offer.expiresAt, today)}`,
        filled,
      )}
      lead={<IconSquare name="flash" tone="violet" />}
      below={
        <>
          <Row wrap gap={8} style={{ paddingVertical: 4 }}>
            {slots?.map((time) => (
              <Badge key={time} tone="violet" label={formatTime(shop, time)} />
            ))}
            {slots?.length === 0 && <Badge tone="grey" label="No slots left" />}
          </Row>
          <Row wrap gap={12}>
            <Button look="plain" label="Withdraw" grow={1} onPress={withdraw} />
            <ShareButton text={offerMessage(shop, offer)} url={offerUrl(shop, offer.id)} grow={1} />
          </Row>
        </>
      }
    />
  );
}

export function EndedOffer({ offer }: { offer: Offer }) {
  const remove = useRemove();
  const filled = useSlotsFilled(offer);
  return (
    <ListRow
      title={offer.title}
      detail={dotted(
        `${offer.discountPct}% off`,
        offer.status === 'withdrawn' ? 'Withdrawn' : 'Ended',
        filled,
      )}
      lead={<IconSquare name="flash-off-outline" tone="grey" />}
    >
      {useRole().me?.role === 'owner' && (
        <Button look="plain" label="Delete" onPress={() => remove.offer(offer)} />
      )}
    </ListRow>
  );
}
