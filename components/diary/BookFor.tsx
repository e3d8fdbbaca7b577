import { router } from 'expo-router';
import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { petsAtHome } from '@/domain/sales';
import type { Member } from '@/domain/schemas/member';
import { firstName } from '@/domain/wording';
import { askWhichPet } from '@/hooks/till-questions';
import { useDiaryWrites } from '@/hooks/useWrites';
import { ItemRow } from '../catalogue/ItemRow';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/States';
import { WhenScreen } from './WhenScreen';

export type BookingStart = { day?: string; petId?: string; serviceId?: string };

/** The "what" and "when" of a new booking. */
export function BookFor({ member, start, onBack }: { member: Member; start: BookingStart; onBack(): void }) {
  const services = useCounter().services.filter(({ archived }) => !archived);
  const writes = useDiaryWrites();
  const pets = petsAtHome(member);
  const [chosen, setChosen] = useState(start);
  const service = services.find(({ id }) => id === chosen.serviceId);
  const pet = pets.find(({ id }) => id === chosen.petId);

  if (service && pet) {
    const book = (startAt: string, id: string) =>
      writes.book({ id, memberId: member.id, petId: pet.id, serviceId: service.id, startAt });
    return (
      <WhenScreen
        title={`When? ${service.name} for ${pet.name}`}
        verb="Book"
        memberId={member.id}
        petId={pet.id}
        from={start.day}
        service={service}
        onBack={() => setChosen({})}
        onSave={book}
      />
    );
  }

  const choose = async (serviceId: string) =>
    setChosen({ serviceId, petId: pets.length === 1 ? pets[0]?.id : (await askWhichPet(member))?.petId });
  return (
    <Screen title={`What is ${firstName(member.name)} booking?`} onBack={onBack}>
      {pets.length === 0 ? (
        <EmptyNotice
          icon="paw-outline"
          title="No pet on this card"
          body="A booking is for a pet. Add one first."
        >
          <Button icon="add" label="Add a pet" onPress={() => router.push(`/members/${member.id}/pet`)} />
        </EmptyNotice>
      ) : services.length === 0 ? (
        <EmptyNotice
          icon="cut-outline"
          title="No services yet"
          body="Add what your shop offers, and it can be booked."
        >
          <Button icon="add" label="Add a service" onPress={() => router.push('/catalogue')} />
        </EmptyNotice>
      ) : (
        services.map((item) => <ItemRow key={item.id} item={item} onPress={() => choose(item.id)} />)
      )}
    </Screen>
  );
}
