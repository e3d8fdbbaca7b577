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

/** `also` is more pets, as petId:serviceId with commas between. */
export type BookingStart = { day?: string; time?: string; petId?: string; serviceId?: string; also?: string };

/** The "what" and "when" of a new booking. */
export function BookFor({ member, start, onBack }: { member: Member; start: BookingStart; onBack(): void }) {
  const services = useCounter().services.filter(({ archived }) => !archived);
  const writes = useDiaryWrites();
  const pets = petsAtHome(member);
  const [chosen, setChosen] = useState(start);
  const service = services.find(({ id }) => id === chosen.serviceId);
  const pet = pets.find(({ id }) => id === chosen.petId);

  if (service && pet) {
    const also = start.also
      ?.split(',')
      .filter(Boolean)
      .map((pair) => ({
        petId: pair.slice(0, pair.indexOf(':')),
        serviceId: pair.slice(pair.indexOf(':') + 1),
      }));
    return (
      <WhenScreen
        title={`When? ${service.name} for ${pet.name}`}
        member={member}
        first={{ service, petId: pet.id }}
        start={{ ...start, also }}
        onBack={start.serviceId ? onBack : () => setChosen({})}
        onSave={([first, ...others], id) => writes.book({ id, memberId: member.id, ...first, also: others })}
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
