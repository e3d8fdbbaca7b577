import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import type { Member } from '@/domain/schemas/member';
import { firstName, nameMoment, nameTime } from '@/domain/wording';
import { useClock } from '@/hooks/useClock';
import { useLinking } from '@/hooks/useLinking';
import { useHistory } from '@/hooks/useMembers';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { QrCode } from '../ui/QrCode';
import { EmptyNotice } from '../ui/States';
import { Text } from '../ui/Text';

export function PhoneLink({ member: { id, name } }: { member: Member }) {
  const { shop, staff, today } = useCounter();
  const { offerLink } = useLinking();
  const [link, setLink] = useState<Awaited<ReturnType<typeof offerLink>>>();
  const lastUsed = useHistory(id).data?.phoneLinks.find(({ usedAt }) => usedAt);
  const live = useClock((now) => link !== undefined && now < link.expiresAt);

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
      body="Make sure that it is really them. Whoever scans the QR gets this shop’s card, and any earlier phone loses it."
    >
      <Button
        icon="qr-code-outline"
        label="Show the QR"
        size="large"
        onPress={() => offerLink(id).then(setLink)}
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
