import type { PropsWithChildren } from 'react';
import { useCounter } from '@/contexts/counter';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { dotted, nameMoment } from '@/domain/wording';
import { PetAvatar } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** A booking in a list that spans several days. */
export function BookingRow({
  entry,
  onPress,
  children,
}: PropsWithChildren<{ entry: DiaryEntry; onPress?(): void }>) {
  const { shop, today } = useCounter();
  return (
    <ListRow
      title={`${entry.service.name} for ${entry.pet.name}`}
      detail={dotted(
        nameMoment(shop, entry.startAt, today),
        entry.member.name,
        entry.member.phone.replaceAll(' ', '\u00a0'),
      )}
      lead={<PetAvatar pet={entry.pet} />}
      chevron={Boolean(onPress)}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
