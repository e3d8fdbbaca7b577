import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';
import type { Member } from '@/domain/schemas/member';
import { nameMoment } from '@/domain/wording';
import { Button } from '../ui/Button';
import { Card, Fact } from '../ui/Card';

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
      <Button
        look="quiet"
        icon="create-outline"
        label="Edit details"
        onPress={() => router.push(`/members/${member.id}/edit`)}
      />
    </Card>
  );
}
