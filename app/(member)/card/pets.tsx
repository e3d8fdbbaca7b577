import { useState } from 'react';
import { PermissionLog, PetPrivacy } from '@/components/card/PetPrivacy';
import { WithCard } from '@/components/card/WithCard';
import { Screen } from '@/components/layout/Screen';
import { ContactEditor } from '@/components/members/ContactEditor';
import { PetEditor } from '@/components/members/PetEditor';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { confirm } from '@/contexts/question';
import { scopesOf } from '@/domain/schemas/permission';
import type { Pet } from '@/domain/schemas/pet';
import { midStayWarning, petNames, recordsPromise } from '@/domain/wording';
import { goBack } from '@/hooks/useLeave';
import { type OwnCard, useCardWrites } from '@/hooks/useOwnCard';

function Details({ card }: { card: OwnCard }) {
  const { shop, member, pets } = card;
  const writes = useCardWrites(card);
  const [editing, setEditing] = useState<'contact' | { pet?: Pet }>();
  const close = () => setEditing(undefined);
  const leave = async () =>
    (await confirm(
      `Leave ${shop.name}?`,
      `${card.petsInCare.length > 0 ? `${midStayWarning(petNames(pets.filter(({ id }) => card.petsInCare.includes(id))), shop.name)} ` : ''}Your bookings, codes, reminders and permissions there end. Your stamps are kept in case you come back.`,
      'Leave the shop',
    )) && writes.leave();

  if (editing === 'contact')
    return <ContactEditor own member={member} onSave={writes.update} onClose={close} />;
  if (editing)
    return (
      <PetEditor
        shop={shop}
        own
        memberId={member.id}
        pets={pets}
        pet={editing.pet}
        onRemove={({ id }) => writes.removePet(id)}
        onAdd={writes.addPet}
        onChange={writes.updatePet}
        onClose={close}
      />
    );
  return (
    <Screen
      title="Pets and privacy"
      onBack={() => goBack('/card')}
      footer={<Button icon="add" label="Add a pet" grow={1} onPress={() => setEditing({})} />}
    >
      {pets.map((pet) => (
        <PetPrivacy key={pet.id} card={card} pet={pet} onEdit={() => setEditing({ pet })} />
      ))}
      {scopesOf(shop).length > 0 && <Text quiet>{recordsPromise(shop.name)}</Text>}
      <Section title="Your details">
        <ListRow title={member.name} detail={[member.phone, member.email].filter(Boolean).join('\n')}>
          <Button
            look="quiet"
            iconOnly
            icon="create-outline"
            label="Edit your details"
            onPress={() => setEditing('contact')}
          />
        </ListRow>
      </Section>
      <PermissionLog card={card} />
      <Button look="warning" label="Leave this shop" onPress={leave} />
    </Screen>
  );
}

export default function PetsAndPrivacy() {
  return <WithCard>{(card) => <Details card={card} />}</WithCard>;
}
