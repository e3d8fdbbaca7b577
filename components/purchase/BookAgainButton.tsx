import { sortBy } from '@/domain/lists';
import { petsAtHome, standing } from '@/domain/sales';
import type { Member } from '@/domain/schemas/member';
import type { Purchase } from '@/domain/schemas/purchase';
import { useBookAgain } from '@/hooks/useBookAgain';
import { Button } from '../ui/Button';

/** For the pets that have had a service on this bill, each with its dearest one. */
export function BookAgainButton({ member, sales }: { member: Member; sales: Purchase[] }) {
  const bookAgain = useBookAgain();
  const [first, ...others] = petsAtHome(member).flatMap(({ id: petId, name }) => {
    const [sale] = sortBy(
      standing(sales).filter((each) => each.petId === petId && each.serviceId),
      ({ unitPriceCents }) => unitPriceCents,
      'desc',
    );
    const startAt = member.visits.find(({ id }) => id === sale?.bookingId)?.startAt;
    return sale?.serviceId
      ? [{ memberId: member.id, petId, name, serviceId: sale.serviceId, startAt: startAt ?? sale.createdAt }]
      : [];
  });
  return (
    first && (
      <Button
        look="plain"
        icon="calendar-outline"
        label={others.length > 0 || first.name.length > 12 ? 'Book again' : `Book ${first.name} again`}
        size="large"
        grow={1}
        commits
        onPress={() => bookAgain(first, ...others)}
      />
    )
  );
}
