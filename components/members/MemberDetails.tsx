import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { dayOf } from '@/domain/calendar';
import type { Member } from '@/domain/schemas/member';
import { nameMoment } from '@/domain/wording';
import { StampBadge } from '../stamps/StampBadge';
import { Button } from '../ui/Button';
import { Card, Fact } from '../ui/Card';
import { Row } from '../ui/Flow';
import { Text } from '../ui/Text';

export function MemberDetails({ member }: { member: Member }) {
  const { shop, today } = useCounter();
  const [next] = member.visits
    .flatMap(({ status, startAt }) => (status === 'booked' && dayOf(shop, startAt) >= today ? [startAt] : []))
    .sort();
  return (
    <Card style={{ gap: 12 }}>
      <Fact label="Phone" value={member.phone || 'None given'} />
      <Fact label="Email" value={member.email || 'None given'} />
      <Fact label="Next visit" value={next ? nameMoment(shop, next, today) : 'None booked'} />
      {/* In one column the card itself is below the pets. */}
      {!useLook().wide && (
        <Row spread>
          <Text quiet>Stamps</Text>
          <StampBadge card={member.stampCard} />
        </Row>
      )}
      <Button
        look="quiet"
        icon="create-outline"
        label="Edit details"
        onPress={() => router.push(`/members/${member.id}/edit`)}
      />
    </Card>
  );
}
