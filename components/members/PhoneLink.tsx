import { useMutation } from '@tanstack/react-query';
import { useCounter } from '@/contexts/counter';
import { joinApi } from '@/domain/endpoints/join';
import { membersApi } from '@/domain/endpoints/members';
import { isRefusal } from '@/domain/refusal';
import type { Member } from '@/domain/schemas/member';
import { CARD_SIZE, freeOnes } from '@/domain/stamps';
import { firstName, nameMoment, nameTime, plural } from '@/domain/wording';
import { useClock } from '@/hooks/useClock';
import { useRead } from '@/hooks/useRead';
import { write } from '@/repositories/server';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { QrCode } from '../ui/QrCode';
import { EmptyNotice } from '../ui/States';
import { Text } from '../ui/Text';

export function PhoneLink({ member: { id, name, stampCard } }: { member: Member }) {
  const { shop, staff, today } = useCounter();
  const {
    data: link,
    error,
    mutate,
    isPending,
  } = useMutation({ networkMode: 'always', mutationFn: () => write(joinApi.offerLink, { params: { id } }) });
  const lastUsed = useRead(membersApi.history, { params: { id } }).data?.phoneLinks.find(
    ({ usedAt }) => usedAt,
  );
  const live = useClock((now) => link !== undefined && now < link.expiresAt);

  if (isRefusal(error, 'link_refused')) {
    const stamps = plural(stampCard.count + freeOnes(stampCard) * CARD_SIZE, 'stamp');
    return (
      <EmptyNotice icon="shield-outline" tone="gold" title="This phone can’t be linked" body={error.message}>
        <Card>
          <Text kind="label">1. Remove the member.</Text>
          <Text kind="label">2. Let them join afresh with the join QR.</Text>
          <Text kind="label">{`3. Give the new card their ${stamps}.`}</Text>
        </Card>
      </EmptyNotice>
    );
  }
  if (link && lastUsed?.id === link.id)
    return (
      <EmptyNotice
        icon="checkmark-circle-outline"
        tone="green"
        title="Phone linked"
        body={`${firstName(name)}’s card is now on that phone.`}
      />
    );
  if (link && live) {
    return (
      <Card grow center>
        <Text kind="title" center>{`Scan with ${firstName(name)}’s phone`}</Text>
        <QrCode url={link.url} label="Link QR" size={420} />
        <Text quiet center>{`It works once, until ${nameTime(shop, link.expiresAt, today)}.`}</Text>
      </Card>
    );
  }
  return (
    <EmptyNotice
      icon="phone-portrait-outline"
      title={`Put ${firstName(name)}’s card on a phone`}
      body="Make sure that it is really them. Whoever scans the QR is signed in as this member, and any earlier phone is signed out."
    >
      <Notice text={error?.message} />
      <Button
        icon="qr-code-outline"
        label="Show the QR"
        size="large"
        disabled={isPending}
        onPress={() => mutate()}
      />
      {lastUsed?.usedAt && (
        <Text
          quiet
          center
        >{`Last linked: ${nameMoment(shop, lastUsed.usedAt, today)}, by ${staff.find((each) => each.id === lastUsed.staffId)?.name}`}</Text>
      )}
    </EmptyNotice>
  );
}
