import { router } from 'expo-router';
import { useLook } from '@/contexts/look';
import { confirm } from '@/contexts/question';
import { dayOf } from '@/domain/calendar';
import { formatMoney, formatTime } from '@/domain/formats';
import { callLink } from '@/domain/links';
import type { Code } from '@/domain/schemas/offer';
import { dotted, nameMoment, nameTime, nameWhen } from '@/domain/wording';
import { useMinute } from '@/hooks/useClock';
import { type OwnCard, useCardWrites } from '@/hooks/useOwnCard';
import { openLink } from '@/services/messaging';
import { radii } from '@/theme/tokens';
import { Badge, Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Column, Row } from '../ui/Flow';
import { PetAvatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { AddToCalendar } from './CardCalendar';

type Props = { card: OwnCard };

function Digits({ code }: { code: Code }) {
  const { blue } = useLook().colors;
  return (
    <Column
      gap={0}
      role="status"
      style={{ padding: 12, borderRadius: radii.control, backgroundColor: blue.tint }}
    >
      <Text kind="total" center color={blue.ink} style={{ letterSpacing: 10 }}>
        {code.code}
      </Text>
      <Text kind="label" center color={blue.ink}>
        Show this at the till
      </Text>
    </Column>
  );
}

export function CardOffers({ card }: Props) {
  const { shop, offers, codes, services } = card;
  const { getCode } = useCardWrites(card);
  const today = dayOf(shop, useMinute());
  const plain = codes.find(({ offerId }) => !offerId);
  if (offers.length === 0 && !plain) return null;
  return (
    <Section title="Offers">
      {offers.map(({ id, title, discountPct, serviceId, slotTimes, expiresAt, used }) => {
        const code = codes.find(({ offerId }) => offerId === id);
        const service = services.find((each) => each.id === serviceId)?.name ?? 'Any service';
        return (
          <Card key={id} style={{ gap: 12 }}>
            <Row spread wrap gap={8}>
              <Text kind="heading">{title}</Text>
              <Badge tone="violet" icon="flash" label={`${discountPct}% off`} />
            </Row>
            <Text
              quiet
            >{`${service}, until ${nameTime(shop, expiresAt, today)}. ${slotTimes.length ? `Slots at ${slotTimes.map((time) => formatTime(shop, time)).join(', ')}.` : 'No slots left.'}`}</Text>
            {code && <Digits code={code} />}
            {used && <Text kind="label">You have used this offer’s code.</Text>}
            <Row gap={8}>
              {slotTimes.length > 0 && (
                <Button
                  look="plain"
                  label="Book a slot"
                  grow={1}
                  onPress={() => router.push({ pathname: '/card/book', params: { offerId: id } })}
                />
              )}
              {!code && !used && <Button look="soft" label="Get code" grow={1} onPress={() => getCode(id)} />}
            </Row>
          </Card>
        );
      })}
      {plain && (
        <Card>
          <Text kind="heading">Member discount</Text>
          <Digits code={plain} />
        </Card>
      )}
    </Section>
  );
}

export function CardBookings({ card }: Props) {
  const { shop, bookings } = card;
  const writes = useCardWrites(card);
  const now = useMinute();
  return (
    <Section title="Next bookings">
      {card.cancelledByShop.map(({ id, pet, service, startAt }) => (
        <Notice
          key={id}
          icon="ban"
          text={`The shop cancelled ${pet.name}’s ${service.name} ${nameWhen(shop, startAt, dayOf(shop, now))}.`}
        />
      ))}
      {bookings.length === 0 && <Text quiet>Nothing booked. Tap Book a visit to choose a time.</Text>}
      {bookings.map(({ id, pet, service, startAt, offerPct, cancelUntil, totalCents, paid, movedFrom }) => {
        const when = nameMoment(shop, startAt, dayOf(shop, now));
        const what = `${service.name} for ${pet.name}`;
        const cancel = async () =>
          (await confirm('Cancel this booking?', `${what}. ${when}.`, 'Cancel booking', 'Keep it')) &&
          writes.cancel(id);
        return (
          <ListRow
            key={id}
            title={when}
            detail={dotted(
              what,
              `${paid ? 'Paid ' : ''}${formatMoney(totalCents, shop)}`,
              offerPct !== null && `${offerPct}% off`,
            )}
            lead={<PetAvatar pet={pet} />}
            below={
              <>
                <Notice
                  tone="gold"
                  icon="swap-horizontal"
                  text={
                    movedFrom && `The shop moved this. It was ${nameWhen(shop, movedFrom, dayOf(shop, now))}.`
                  }
                />
                {now > cancelUntil && <Text quiet>To cancel now, please call the shop.</Text>}
                <Row gap={8} wrap>
                  <AddToCalendar card={card} id={id} />
                  {now <= cancelUntil ? (
                    <Button look="quiet" size="small" label="Cancel booking" grow={1} onPress={cancel} />
                  ) : (
                    shop.phone !== '' && (
                      <Button
                        look="quiet"
                        size="small"
                        icon="call-outline"
                        label="Call"
                        grow={1}
                        onPress={() => openLink(callLink(shop.phone))}
                      />
                    )
                  )}
                </Row>
              </>
            }
          />
        );
      })}
    </Section>
  );
}
